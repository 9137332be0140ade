import type {Pdf, PdfDocument} from '@services/pdf';

export interface StandInPdf extends Pdf {
  /** While this is set, printing fails with it. */
  failure: Error | null;
  shared: PdfDocument[];
}

export function createStandInPdf(): StandInPdf {
  const standIn: StandInPdf = {
    failure: null,
    shared: [],
    email: document => standIn.share(document),
    async share(document) {
      if (standIn.failure) throw standIn.failure;
      standIn.shared.push(document);
    },
  };
  return standIn;
}
