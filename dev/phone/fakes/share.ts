// react-native-share
import {Platform} from 'react-native';
import type {ShareOptions} from 'react-native-share';

import {disk} from './fs';

interface SharedFile extends Pick<
  ShareOptions,
  'type' | 'email' | 'subject' | 'message'
> {
  name?: string;
  bytes?: Uint8Array;
}

export const Social = {Email: 'email'};

export const shareSheet = {
  isDismissed: false,
  hasAppleMail: true,
  shared: [] as SharedFile[],
};

function deliver({
  url = '',
  type,
  email,
  subject,
  message,
}: ShareOptions): void {
  const path = decodeURI(url.slice('file://'.length));
  const name = path.split('/').pop();
  shareSheet.shared.push({
    name,
    bytes: disk.get(path),
    type,
    email,
    subject,
    message,
  });
}

export default {
  async open({failOnCancel = true, ...options}: ShareOptions): Promise<void> {
    if (!options.url?.startsWith('file:///cache/'))
      throw new Error('Failed to find configured root');
    if (shareSheet.isDismissed && failOnCancel)
      throw new Error('User did not share');
    if (shareSheet.isDismissed) return;
    deliver(Platform.OS === 'ios' ? {...options, email: undefined} : options);
  },

  async shareSingle(options: ShareOptions): Promise<void> {
    if (!shareSheet.hasAppleMail)
      throw new Error('Mail services are not available.');
    deliver(options);
  },
};
