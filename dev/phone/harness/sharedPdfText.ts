import {waitFor} from '@testing-library/react-native';

import type {RunningApp} from './openApp';

/** Waits for a PDF to reach the share sheet, and gives the words on its pages. */
export function sharedPdfText({services}: RunningApp): Promise<string> {
  return waitFor(() => {
    const [document] = services.pdf.shared;
    if (!document) throw new Error('No PDF has been shared.');
    return document.html.replace(/(<[^>]*>|\s)+/g, ' ');
  });
}
