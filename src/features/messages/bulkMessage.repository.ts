import type {LocalBook} from '@ustapad/core/data/book/LocalBook';
import {bulkRunSchema} from '@ustapad/core/domain/bulkSend';
import * as v from 'valibot';

const KEY = 'bulkMessage';

const bulkMessageSchema = v.object({
  run: bulkRunSchema,
  templateName: v.string(),
});
export type BulkMessage = v.InferOutput<typeof bulkMessageSchema>;

export async function readBulkMessage(
  book: LocalBook,
): Promise<BulkMessage | null> {
  const stored = await book.storage.read(KEY);
  return v.is(bulkMessageSchema, stored) ? stored : null;
}

export function writeBulkMessage(
  book: LocalBook,
  bulk: BulkMessage,
): Promise<void> {
  return book.storage.write(KEY, bulk);
}

export function removeBulkMessage(book: LocalBook): Promise<void> {
  return book.storage.removeMany([KEY]);
}
