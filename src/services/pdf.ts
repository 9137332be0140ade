import type {Cover} from '@ustapad/core/documents/messages/statementCover';

export interface PdfDocument {
  /** With its `.pdf` extension. */
  name: string;
  html: string;
  /** Used if it goes by email. */
  cover?: Cover;
}

export interface Pdf {
  /** Prints the page on A4 and opens the share sheet with it. */
  share(document: PdfDocument): Promise<void>;
  /** The same, but goes straight to a new email where the phone can. */
  email(document: Required<PdfDocument>): Promise<void>;
}
