import {Mutex} from 'async-mutex';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import type {Pdf} from './pdf';
import type {ShareFolder} from './shareFolder';
import {withTimeout} from './withTimeout';

/** In points. Unless told otherwise, iOS prints on beige with its own margin. */
const WHITE_A4 = {width: 595, height: 842, padding: 0, bgColor: '#FFFFFF'};
/** iOS never answers if its web view fails. */
const PRINT_TIMEOUT_MS = 60_000;

export function createPdf(shareFolder: ShareFolder): Pdf {
  // The library has one web view: a second page would take the first's place.
  const mutex = new Mutex();

  return {
    async share({name, html}) {
      const {filePath} = await mutex.runExclusive(() =>
        withTimeout(generatePDF({html, ...WHITE_A4}), PRINT_TIMEOUT_MS),
      );
      const path = await shareFolder.pathFor(name);
      await RNFS.moveFile(filePath, path);
      await shareFolder.share(path, 'application/pdf');
    },
  };
}
