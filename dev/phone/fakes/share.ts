// react-native-share
import type {ShareOptions} from 'react-native-share';

import {disk} from './fs';

interface SharedFile {
  name?: string;
  type?: string;
  bytes?: Uint8Array;
}

export const shareSheet = {isDismissed: false, shared: [] as SharedFile[]};

export default {
  async open({
    url = '',
    type,
    failOnCancel = true,
  }: ShareOptions): Promise<void> {
    if (!url.startsWith('file:///cache/'))
      throw new Error('Failed to find configured root');
    if (shareSheet.isDismissed && failOnCancel)
      throw new Error('User did not share');
    if (shareSheet.isDismissed) return;
    const path = decodeURI(url.slice('file://'.length));
    shareSheet.shared.push({
      name: path.split('/').pop(),
      type,
      bytes: disk.get(path),
    });
  },
};
