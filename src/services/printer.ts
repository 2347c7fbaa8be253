export interface Printer {
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printHtml(html: string): Promise<void>;
}
