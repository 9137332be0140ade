import type {TextFile} from '@ustapad/core/documents/files';

import type {DeviceServices} from '@services/deviceServices';
import type {PdfDocument} from '@services/pdf';

import type {StandInDevice} from '../../client/standInDevice';
import type {StandInServices} from '../standIns/standInServices';
import {chooseFile, showHanded, type Handed} from './outsideTheApp';

/** The stand-ins only record what they are handed. These also show it, and pick real files. */
export function withVisibleResults(
  services: StandInServices,
  device: StandInDevice,
): DeviceServices {
  const {files, links, pdf} = services;

  async function leaveAppFor(handed: Handed): Promise<void> {
    device.setInFront(false);
    await showHanded(handed);
    device.setInFront(true);
  }

  async function showLast(written: TextFile[]): Promise<void> {
    for (const {name, text} of written.slice(-1))
      await leaveAppFor({title: name, text, file: new Blob([text])});
  }

  async function sharePdf(document: PdfDocument): Promise<void> {
    await pdf.share(document);
    const {name, html, cover = {}} = document;
    const text = Object.values(cover).filter(Boolean).join('\n');
    await leaveAppFor({title: name, text, html});
  }

  return {
    ...services,
    pdf: {share: sharePdf, email: sharePdf},

    files: {
      async pick(maxBytes) {
        files.toPick = await chooseFile();
        return files.pick(maxBytes);
      },
      async share(file) {
        await files.share(file);
        await showLast(files.shared);
      },
      async save(file) {
        const result = await files.save(file);
        if (result === 'saved') await showLast(files.saved);
        return result;
      },
    },

    links: {
      async open(url) {
        const result = await links.open(url);
        if (result === 'opened')
          void leaveAppFor({
            title: 'Another app',
            text: decodeURIComponent(url),
          });
        return result;
      },
      async openSettings() {
        await links.openSettings();
        void leaveAppFor({title: "The phone's settings"});
      },
    },
  };
}
