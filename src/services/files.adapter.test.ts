import {dialog} from '@ustapad/dev/phone/fakes/documentPicker';
import {disk, fetchFile, resetDisk} from '@ustapad/dev/phone/fakes/fs';
import {shareSheet} from '@ustapad/dev/phone/fakes/share';
import {Platform} from 'react-native';

import {createFiles} from './files.adapter';
import {createShareFolder} from './shareFolder.adapter';

jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/documentPicker'),
);
jest.mock('react-native-fs', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/fs'),
);
jest.mock('react-native-share', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/share'),
);

const csv = {name: 'customers.csv', mimeType: 'text/csv', text: '\uFEFFAyşe'};
let files;

beforeEach(() => {
  resetDisk();
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchFile);
  Object.assign(shareSheet, {isDismissed: false, shared: []});
  Object.assign(dialog, {
    isCancelled: false,
    error: null,
    tellsSize: true,
    bytes: Uint8Array.of(1, 2, 3),
  });
  files = createFiles(createShareFolder());
});

afterEach(() => jest.restoreAllMocks());

describe('picking', () => {
  it.each(['android', 'ios'])(
    'reads a long range of a file on %s',
    async system => {
      jest.replaceProperty(Platform, 'OS', system);
      dialog.bytes = Uint8Array.from(
        {length: 1_200_000},
        (_, index) => index % 251,
      );
      const {file} = await files.pick(1_200_000);

      const bytes = await file.read(7, file.size);

      expect(Buffer.from(bytes).equals(dialog.bytes.subarray(7))).toBe(true);
    },
  );

  it('removes its copy of the file at the next start', async () => {
    await files.pick(3);
    await createShareFolder().pathFor('next.csv');

    expect(disk.size).toBe(0);
  });

  it.each([true, false])(
    'refuses a file over the limit (size told: %s)',
    async tellsSize => {
      dialog.tellsSize = tellsSize;

      expect(await files.pick(2)).toEqual({status: 'tooLarge'});
    },
  );

  it('hands an empty file on, for its reader to explain', async () => {
    dialog.bytes = new Uint8Array();

    expect(await files.pick(3)).toMatchObject({
      status: 'picked',
      file: {size: 0},
    });
  });

  it('reports cancelling as a result', async () => {
    dialog.isCancelled = true;

    expect(await files.pick(3)).toEqual({status: 'cancelled'});
  });

  it('fails when the file cannot be copied', async () => {
    dialog.error = 'Drive is offline';

    await expect(files.pick(3)).rejects.toThrow('Drive is offline');
  });
});

describe('sharing', () => {
  it('hands the file over under its own name and type', async () => {
    await files.share(csv);

    expect(shareSheet.shared).toMatchObject([
      {name: 'customers.csv', type: 'text/csv'},
    ]);
  });

  it('writes a long text as UTF-8 without breaking an emoji', async () => {
    const text = csv.text + '🔧'.repeat(300_000);
    await files.share({...csv, text});

    expect(Buffer.from(text).equals(shareSheet.shared[0].bytes)).toBe(true);
  });

  it('writes the pieces of a long file in order', async () => {
    async function writeTo(append) {
      await append('Ay');
      await append('şe');
    }
    await files.share({name: csv.name, mimeType: csv.mimeType, writeTo});

    expect(Buffer.from(shareSheet.shared[0].bytes).toString()).toBe('Ayşe');
  });

  it('does not fail when the sheet is dismissed', async () => {
    shareSheet.isDismissed = true;

    await expect(files.share(csv)).resolves.toBeUndefined();
  });

  it('removes what was shared before the app last started', async () => {
    await files.share(csv);
    await createShareFolder().pathFor('next.csv');

    expect(disk.size).toBe(0);
  });
});

describe('saving', () => {
  it("suggests the file's name", async () => {
    expect(await files.save(csv)).toBe('saved');
    expect(dialog.saved.fileName).toBe('customers.csv');
  });

  it('reports cancelling as a result', async () => {
    dialog.isCancelled = true;

    expect(await files.save(csv)).toBe('cancelled');
  });

  it('does not call a failed write saved', async () => {
    dialog.error = 'No data was copied';

    await expect(files.save(csv)).rejects.toThrow('No data was copied');
  });
});
