import type {Clipboard} from '@services/clipboard';

export interface StandInClipboard extends Clipboard {
  text: string;
}

export function createStandInClipboard(): StandInClipboard {
  const standIn: StandInClipboard = {
    text: '',
    copy(text) {
      standIn.text = text;
    },
  };
  return standIn;
}
