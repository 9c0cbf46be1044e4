import type { Sql } from './LocalDatabase';
import { aiJobs, items, localValues, outbox, outfits } from './schema';

const MEDIA_KEY = /[0-9a-f]{64}/g;

/** Returns every media key that a row, an outbox entry, a job result or a draft contains. */
export async function listReferencedMediaKeys(sql: Sql): Promise<Set<string>> {
  const { originalPhotoKey, processedPhotoKey, maskKey } = items;
  const rows = [
    await sql.select({ originalPhotoKey, processedPhotoKey, maskKey }).from(items),
    await sql.select().from(outfits),
    await sql.select({ mediaKeys: outbox.mediaKeys }).from(outbox),
    await sql.select({ result: aiJobs.result }).from(aiJobs),
    await sql.select().from(localValues),
  ];
  // Searching the text covers drafts of any shape. A false match only keeps a file longer.
  return new Set(JSON.stringify(rows).match(MEDIA_KEY));
}
