export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A second way to confirm, which also does this. */
  also?: { label: string; onChoose: () => void };
  /** Confirming loses or ends something. True unless set. */
  destructive?: boolean;
}
