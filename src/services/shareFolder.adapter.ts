import RNFS from 'react-native-fs';
import Share from 'react-native-share';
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

    async pathFor(name) {
      await cleared;
      const folder = `${root}/${uuid.v4()}`;
      await RNFS.mkdir(folder);
      return `${folder}/${name}`;
    },

    async share(path, mimeType) {
      await Share.open({url: uriOf(path), type: mimeType, failOnCancel: false});
    },
  };
}
