import type {Cover} from '@ustapad/core/documents/messages/statementCover';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share, {Social, type ShareOptions} from 'react-native-share';
import uuid from 'react-native-uuid';

import {removeIfThere, uriOf} from './disk.adapter';
import type {ShareFolder} from './shareFolder';

export function createShareFolder(): ShareFolder {
  // Android shares files only from the cache folder.
  const root = `${RNFS.CachesDirectoryPath}/outbox`;
  const clear = (): Promise<void> => removeIfThere(root);
  // Another app may read a file long after the share sheet closes, so files
  // stay until the next start. If clearing fails, the start after that retries.
  const cleared = clear().catch(() => undefined);

  return {
    clear,
    share,
    email,

    async pathFor(name) {
      await cleared;
      const folder = `${root}/${uuid.v4()}`;
      await RNFS.mkdir(folder);
      return `${folder}/${name}`;
    },
  };
}

/** The iOS sheet takes no recipient, and some apps there drop a file that comes with text. */
function sheetOptions({to, subject, text}: Cover): ShareOptions {
  return Platform.OS === 'ios'
    ? {subject}
    : {subject, message: text, email: to ?? undefined};
}

async function share(
  path: string,
  mimeType: string,
  cover?: Cover,
): Promise<void> {
  await Share.open({
    url: uriOf(path),
    type: mimeType,
    failOnCancel: false,
    ...(cover && sheetOptions(cover)),
  });
}

/** On Android the library's own email call opens only Gmail, while the sheet serves any mail app. */
async function email(
  path: string,
  mimeType: string,
  cover: Cover,
): Promise<void> {
  if (Platform.OS !== 'ios') return share(path, mimeType, cover);
  try {
    await Share.shareSingle({
      social: Social.Email,
      url: uriOf(path),
      type: mimeType,
      email: cover.to ?? undefined,
      subject: cover.subject,
      message: cover.text,
    });
  } catch {
    // Apple's Mail has no account, so the user picks another app.
    await share(path, mimeType, cover);
  }
}
