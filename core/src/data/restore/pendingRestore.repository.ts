import type {Instant} from '../../domain/records/fields';
import type {Change} from '../../domain/records/records';
import type {AccountStorage} from '../db/AccountStorage';
import {createYielder} from '../scheduling';

const MANIFEST_KEY = 'restore/manifest';
/** At three bytes a character this stays under 2 MB, the most that Android reads back. */
const PIECE_CHARACTERS = 500_000;

export interface PendingRestore {
  startedAt: Instant;
  changes: readonly Change[];
}

interface Manifest {
  startedAt: Instant;
  pieceKeys: string[];
  /** The book is not touched until every piece is stored. */
  isWhole: boolean;
}

function* piecesOf(changes: readonly Change[]): Generator<string> {
  let piece: string[] = [];
  let characters = 0;
  for (const change of changes) {
    if (characters > PIECE_CHARACTERS) {
      yield `[${piece.join(',')}]`;
      piece = [];
      characters = 0;
    }
    const json = JSON.stringify(change);
    piece.push(json);
    characters += json.length;
  }
  yield `[${piece.join(',')}]`;
}

/** The manifest goes last, so that a removal that is cut off is taken up again. */
async function remove(
  storage: AccountStorage,
  {pieceKeys}: Manifest,
): Promise<void> {
  await storage.removeMany(pieceKeys);
  await storage.removeMany([MANIFEST_KEY]);
}

/** Takes the place of any restore that is still unfinished. */
export function storePending(
  storage: AccountStorage,
  {startedAt, changes}: PendingRestore,
): Promise<void> {
  return storage.exclusively(async () => {
    const unfinished = await storage.read<Manifest>(MANIFEST_KEY);
    if (unfinished) await remove(storage, unfinished);

    const yieldIfSlow = createYielder();
    const manifest: Manifest = {startedAt, pieceKeys: [], isWhole: false};
    for (const piece of piecesOf(changes)) {
      const key = `restore/piece/${manifest.pieceKeys.length}`;
      manifest.pieceKeys.push(key);
      await storage.setMany([
        [key, piece],
        [MANIFEST_KEY, JSON.stringify(manifest)],
      ]);
      await yieldIfSlow();
    }
    await storage.write(MANIFEST_KEY, {...manifest, isWhole: true});
  });
}

/** A restore that was never stored whole has no changes. */
export function readPending(
  storage: AccountStorage,
): Promise<PendingRestore | null> {
  return storage.exclusively(async () => {
    const manifest = await storage.read<Manifest>(MANIFEST_KEY);
    if (!manifest) return null;
    const pieces: Change[][] = [];
    for (const key of manifest.isWhole ? manifest.pieceKeys : []) {
      pieces.push((await storage.read<Change[]>(key)) ?? []);
    }
    return {startedAt: manifest.startedAt, changes: pieces.flat()};
  });
}

/** Leaves alone a later restore, which another tab may have begun. */
export function removePending(
  storage: AccountStorage,
  {startedAt}: PendingRestore,
): Promise<void> {
  return storage.exclusively(async () => {
    const manifest = await storage.read<Manifest>(MANIFEST_KEY);
    if (manifest?.startedAt === startedAt) await remove(storage, manifest);
  });
}
