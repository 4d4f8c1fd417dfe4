export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming loses or ends something. True unless set. */
  destructive?: boolean;
}
