import type {OnProgress} from '../../../data/db/LocalDatabase';
import type {WholeBook} from '../../../data/restore/wholeBook';
import {perCollection} from '../../../domain/records/collections';
import type {Id} from '../../../domain/records/fields';
import type {Collection, RecordOf} from '../../../domain/records/records';
import type {Backup} from '../file/format';
import {piecesOf, walkPieces, type Piece} from '../file/pieces';
import {uneditedTemplates, wantedRecords} from './wantedRecords';

type AnyRecord = RecordOf<Collection>;

/** One record, as the file and the book have it. */
export type Pair =
  | {inFile: AnyRecord; inBook?: AnyRecord}
  /** `unedited` is there for a ready-made template. */
  | {inFile: null; inBook: AnyRecord; unedited?: AnyRecord};

/** Visits the file's records piece by piece, and then those that only the book has. */
export async function pairRecords(
  backup: Backup,
  book: WholeBook,
  visit: (collection: Collection, pairs: Pair[]) => unknown,
  onProgress?: OnProgress,
): Promise<void> {
  const unpaired = perCollection(collection => new Set(book.ids[collection]));
  const templates = await uneditedTemplates(backup, book.records);

  async function pairWithBook(
    collection: Collection,
    read: Piece<AnyRecord>,
  ): Promise<void> {
    const records = await read();
    const ids = records.map(({id}) => id);
    ids.forEach(id => unpaired[collection].delete(id));
    const found = await book.find(collection, ids);
    await visit(
      collection,
      records.map(inFile => ({inFile, inBook: found.get(inFile.id)})),
    );
  }

  async function visitUnpaired(
    collection: Collection,
    readIds: Piece<Id>,
  ): Promise<void> {
    const ids = await readIds();
    const found = await book.find(collection, ids);
    const readyMade = collection === 'templates' ? templates : [];
    await visit(
      collection,
      ids
        .flatMap(id => found.get(id) ?? [])
        .map(inBook => ({
          inFile: null,
          inBook,
          unedited: readyMade.find(({id}) => id === inBook.id),
        })),
    );
  }

  await walkPieces<AnyRecord>(
    await wantedRecords(backup, book.records),
    pairWithBook,
    onProgress,
  );
  await walkPieces(
    perCollection(collection => piecesOf([...unpaired[collection]])),
    visitUnpaired,
  );
}
