// react-native-html-to-pdf
import type {PDFOptions, PDFResult} from 'react-native-html-to-pdf';

import {disk} from './fs';

export const printer = {hangs: false, printed: [] as PDFOptions[]};

let isPrinting = false;

export async function generatePDF(options: PDFOptions): Promise<PDFResult> {
  if (printer.hangs) return new Promise(() => {});
  if (isPrinting) throw new Error('Another PDF conversion is in progress');
  isPrinting = true;
  await Promise.resolve();
  isPrinting = false;

  printer.printed.push(options);
  const filePath = `/tmp/PDF_${printer.printed.length}.pdf`;
  disk.set(filePath, Uint8Array.of(1));
  return {filePath};
}
