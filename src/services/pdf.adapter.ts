import {Mutex} from 'async-mutex';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import type {Pdf, PdfDocument} from './pdf';
import type {ShareFolder} from './shareFolder';
import {withTimeout} from './withTimeout';

/** In points. Unless told otherwise, iOS prints on beige with its own margin. */
const WHITE_A4 = {width: 595, height: 842, padding: 0, bgColor: '#FFFFFF'};
/** iOS never answers if its web view fails. */
const PRINT_TIMEOUT_MS = 60_000;
const PDF_TYPE = 'application/pdf';

export function createPdf(shareFolder: ShareFolder): Pdf {
  // The library has one web view: a second page would take the first's place.
  const mutex = new Mutex();

  async function print({name, html}: PdfDocument): Promise<string> {
    const {filePath} = await mutex.runExclusive(() =>
      withTimeout(generatePDF({html, ...WHITE_A4}), PRINT_TIMEOUT_MS),
    );
    const path = await shareFolder.pathFor(name);
    await RNFS.moveFile(filePath, path);
    return path;
  }

  return {
    share: async document =>
      shareFolder.share(await print(document), PDF_TYPE, document.cover),
    email: async document =>
      shareFolder.email(await print(document), PDF_TYPE, document.cover),
  };
}
