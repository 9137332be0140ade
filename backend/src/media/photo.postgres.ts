import type {Id} from '@ustapad/core/domain/records/fields';
import {sql} from 'kysely';

import type {Database} from '../database/database';
import type {LockedAlbum, PhotoRepository} from './photo.repository';

function lockedAlbum(
  db: Database,
  ownerId: Id,
  usedBytes: number,
): LockedAlbum {
  const photos = db.selectFrom('photos').where('ownerId', '=', ownerId);
  const bytes = sql<number>`octet_length(jpeg)`.as('bytes');
  return {
    usedBytes,

    async has(key) {
      const found = await photos.select('key').where('key', '=', key).execute();
      return found.length > 0;
    },

    list: () => photos.select(['key', 'uploadedAt', bytes]).execute(),

    async keysInUse() {
      const logo = db
        .selectFrom('settings')
        .select('logoKey as key')
        .where('ownerId', '=', ownerId)
        .where('logoKey', 'is not', null)
        .$narrowType<{key: string}>();
      const rows = await db
        .selectFrom('jobs')
        .select(sql<string>`unnest(photo_keys)`.as('key'))
        .where('ownerId', '=', ownerId)
        .where('deletedAt', 'is', null)
        .unionAll(logo)
        .execute();
      return rows.map(row => row.key);
    },

    async remove(keys) {
      await db
        .deleteFrom('photos')
        .where('ownerId', '=', ownerId)
        .where('key', '=', sql<string>`any(${keys})`)
        .execute();
    },

    async add(photo, photoBytes) {
      await db
        .insertInto('photos')
        .values({...photo, ownerId})
        .execute();
      await db
        .updateTable('books')
        .set({photoBytes})
        .where('ownerId', '=', ownerId)
        .execute();
    },
  };
}

export function postgresPhotos(db: Database): PhotoRepository {
  return {
    async find(ownerId, key) {
      const photo = await db
        .selectFrom('photos')
        .select('jpeg')
        .where(row => row.and({ownerId, key}))
        .executeTakeFirst();
      return photo?.jpeg;
    },

    withLock: (ownerId, work) =>
      db.transaction().execute(async tx => {
        const book = await tx
          .selectFrom('books')
          .select('photoBytes')
          .where('ownerId', '=', ownerId)
          .forUpdate()
          .executeTakeFirst();
        if (book) await work(lockedAlbum(tx, ownerId, book.photoBytes));
        return book !== undefined;
      }),
  };
}
