export interface PdfDocument {
  /** With its `.pdf` extension. */
  name: string;
  html: string;
}

export interface Pdf {
  /** Prints the page on A4 and opens the share sheet with it. */
  share(document: PdfDocument): Promise<void>;
}
