import type {Instant} from '../../domain/records/fields';
import type {Change} from '../../domain/records/records';
import type {AccountStorage} from '../db/AccountStorage';

const MANIFEST_KEY = 'restore/manifest';
/** At three bytes a character this stays under 2 MB, the most that Android reads back. */
const PIECE_CHARACTERS = 500_000;

export interface PendingRestore {
  startedAt: Instant;
  pieceKeys: string[];
}

interface Manifest extends PendingRestore {
  /** The book is not touched until every piece is stored. */
  isWhole: boolean;
}

type AddChanges = (changes: readonly Change[]) => Promise<void>;

/** The manifest goes last, so that a removal that is cut off is taken up again. */
async function remove(
  storage: AccountStorage,
  {pieceKeys}: Manifest,
): Promise<void> {
  await storage.removeMany(pieceKeys);
  await storage.removeMany([MANIFEST_KEY]);
}

async function storePieces(
  storage: AccountStorage,
  manifest: Manifest,
  plan: (add: AddChanges) => Promise<void>,
): Promise<void> {
  let piece: string[] = [];
  let characters = 0;

  async function storePiece(): Promise<void> {
    const key = `restore/piece/${manifest.pieceKeys.length}`;
    manifest.pieceKeys.push(key);
    await storage.setMany([
      [key, `[${piece.join(',')}]`],
      [MANIFEST_KEY, JSON.stringify(manifest)],
    ]);
    piece = [];
    characters = 0;
  }

  await plan(async changes => {
    for (const change of changes) {
      if (characters > PIECE_CHARACTERS) await storePiece();
      const json = JSON.stringify(change);
      piece.push(json);
      characters += json.length;
    }
  });
  await storePiece();
}

/**
 * Stores the changes that `plan` adds, or none if it fails. Nothing else writes
 * the book meanwhile. Takes the place of any restore that is still unfinished.
 */
export function storePending(
  storage: AccountStorage,
  startedAt: Instant,
  plan: (add: AddChanges) => Promise<void>,
): Promise<PendingRestore> {
  return storage.exclusively(async () => {
    const unfinished = await storage.read<Manifest>(MANIFEST_KEY);
    if (unfinished) await remove(storage, unfinished);

    const manifest: Manifest = {startedAt, pieceKeys: [], isWhole: false};
    try {
      await storePieces(storage, manifest, plan);
      await storage.write(MANIFEST_KEY, {...manifest, isWhole: true});
    } catch (error) {
      // The device may be full: give the space back.
      await remove(storage, manifest);
      throw error;
    }
    return manifest;
  });
}

/** A restore that was never stored whole has no pieces. */
export function readPending(
  storage: AccountStorage,
): Promise<PendingRestore | null> {
  return storage.exclusively(async () => {
    const manifest = await storage.read<Manifest>(MANIFEST_KEY);
    if (!manifest) return null;
    return manifest.isWhole ? manifest : {...manifest, pieceKeys: []};
  });
}

/** Empty if another tab has finished this restore, or has begun a later one. */
export function readPiece(
  storage: AccountStorage,
  {startedAt}: PendingRestore,
  key: string,
): Promise<Change[]> {
  return storage.exclusively(async () => {
    const manifest = await storage.read<Manifest>(MANIFEST_KEY);
    if (manifest?.startedAt !== startedAt) return [];
    return (await storage.read<Change[]>(key)) ?? [];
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
