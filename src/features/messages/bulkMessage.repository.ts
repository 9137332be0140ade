import type {LocalDatabase} from '@ustapad/core/data/db/LocalDatabase';
import {bulkRunSchema} from '@ustapad/core/domain/messages/bulkSend';
import * as v from 'valibot';

const KEY = 'bulkMessage';

const bulkMessageSchema = v.object({
  run: bulkRunSchema,
  templateId: v.optional(v.string()),
  templateName: v.string(),
});
export type BulkMessage = v.InferOutput<typeof bulkMessageSchema>;

export async function readBulkMessage(
  db: LocalDatabase,
): Promise<BulkMessage | null> {
  const stored = await db.storage.read(KEY);
  return v.is(bulkMessageSchema, stored) ? stored : null;
}

export function writeBulkMessage(
  db: LocalDatabase,
  bulk: BulkMessage,
): Promise<void> {
  return db.storage.write(KEY, bulk);
}

export function removeBulkMessage(db: LocalDatabase): Promise<void> {
  return db.storage.removeMany([KEY]);
}
