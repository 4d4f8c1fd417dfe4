export interface Printable {
  title: string;
  /** A whole document, laid out for A4. */
  html: string;
}
