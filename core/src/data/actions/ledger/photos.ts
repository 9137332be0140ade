import type {Id} from '../../../domain/records/fields';
import {readSparePhotos} from '../../db/sparePhotos.repository';
import type {OpenAccount} from '../../session/openAccount';

/** When a job's form closes: removes the photos attached in it that the job was not saved with. */
export async function discardUnsavedPhotos(
  {db, photos}: OpenAccount,
  jobId: Id,
  attachedKeys: readonly string[],
): Promise<void> {
  // Read in turn with the book's writes, since Save may still be under way.
  const job = await db.save(edit => edit.find('jobs', jobId));
  const spare = await readSparePhotos(db.storage);
  const unsaved = attachedKeys.filter(
    key => !job?.photoKeys.includes(key) && !(key in spare),
  );
  await Promise.all(unsaved.map(key => photos.discard(key)));
}
