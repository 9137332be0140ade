import type {PhotoFiles, Platform} from '@ustapad/core/data/platform';

/** Holds each photo as a `data:` address, which is also what `keep` takes. */
export function createMemoryPhotoFiles(
  photos: Map<string, string>,
  request: Platform['fetch'],
  filesOf: Platform['photoFiles'],
): PhotoFiles {
  return {
    keys: async () => [...photos.keys()],
    keep: async (key, sourceUri) => void photos.set(key, sourceUri),
    uri: async key => photos.get(key) ?? null,
    dataUri: async key => photos.get(key) ?? null,
    async uploadForm(key) {
      const uri = photos.get(key);
      if (!uri) return null;
      const form = new FormData();
      form.append('key', key);
      form.append('file', await (await fetch(uri)).blob());
      return form;
    },
    async download(key, url, headers) {
      const response = await request(url, {headers});
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.status !== 200) return response.status;
      const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
      if (!isJpeg) throw new Error('The reply is no photo');
      photos.set(key, dataUri(bytes));
      return response.status;
    },
    async moveTo(key, accountId) {
      const uri = photos.get(key);
      if (uri) await filesOf(accountId).keep(key, uri);
      photos.delete(key);
    },
    remove: async key => void photos.delete(key),
    clear: async () => photos.clear(),
  };
}

export function dataUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${btoa(Array.from(jpeg, byte => String.fromCharCode(byte)).join(''))}`;
}
