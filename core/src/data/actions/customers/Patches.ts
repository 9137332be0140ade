import type {Id} from '../../../domain/records/fields';
import type {Collection, RecordOf} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';
import {forEachInSlices} from '../../scheduling';

interface Patch {
  collection: Collection;
  id: Id;
  fields: object;
}

/** Gathers new values for records, since an edit can write each record only once. */
export class Patches {
  private readonly byRecord = new Map<string, Patch>();

  set<C extends Collection>(
    collection: C,
    id: Id,
    fields: Partial<RecordOf<C>>,
  ): void {
    const key = `${collection}/${id}`;
    const earlier = this.byRecord.get(key)?.fields;
    this.byRecord.set(key, {collection, id, fields: {...earlier, ...fields}});
  }

  /** `undoing` is given the values that were replaced, so that an undo leaves other edits alone. */
  apply(edit: Edit, undoing?: Patches): Promise<void> {
    const patches = [...this.byRecord.values()];
    return forEachInSlices(patches, ({collection, id, fields}) => {
      const record = edit.get(collection, id);
      const patched = {...record, ...fields};
      edit.put(collection, patched);
      const replaced = Object.entries(record).filter(
        ([name, value]) => Reflect.get(patched, name) !== value,
      );
      undoing?.set(collection, id, Object.fromEntries(replaced));
    });
  }
}
