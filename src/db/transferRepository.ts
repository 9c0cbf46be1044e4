import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { MediaSize } from '../domain/entities';
import type { Sql } from './LocalDatabase';
import { downloads, uploads } from './schema';

export type Upload = typeof uploads.$inferSelect;
export type Download = typeof downloads.$inferSelect;

const OFFLINE_SIZES: MediaSize[] = ['thumbnail', 'canvas'];

export async function enqueueUploads(sql: Sql, mediaKeys: string[]): Promise<void> {
  if (mediaKeys.length === 0) return;
  await sql
    .insert(uploads)
    .values(mediaKeys.map((mediaKey) => ({ mediaKey, state: 'queued' as const })))
    .onConflictDoUpdate({ target: uploads.mediaKey, set: { state: 'queued', errorCode: null } });
}

/** Includes uploads in the `uploading` state, which a restart may have interrupted. */
export async function listUnfinishedUploadKeys(sql: Sql): Promise<string[]> {
  const rows = await sql.select().from(uploads).where(ne(uploads.state, 'refused'));
  return rows.map((upload) => upload.mediaKey);
}

export function findRefusedUpload(sql: Sql, mediaKeys: string[]): Promise<Upload | undefined> {
  return sql
    .select()
    .from(uploads)
    .where(and(eq(uploads.state, 'refused'), inArray(uploads.mediaKey, mediaKeys)))
    .get();
}

export async function updateUpload(
  sql: Sql,
  mediaKey: string,
  fields: Partial<Upload>,
): Promise<void> {
  await sql.update(uploads).set(fields).where(eq(uploads.mediaKey, mediaKey));
}

export async function deleteUpload(sql: Sql, mediaKey: string): Promise<void> {
  await sql.delete(uploads).where(eq(uploads.mediaKey, mediaKey));
}

export async function enqueueDownloads(sql: Sql, mediaKeys: string[]): Promise<void> {
  if (mediaKeys.length === 0) return;
  const rows = mediaKeys.flatMap((mediaKey) => OFFLINE_SIZES.map((size) => ({ mediaKey, size })));
  await sql.insert(downloads).values(rows).onConflictDoNothing();
}

/** Returns thumbnails first: `thumbnail` sorts after `canvas`. */
export function listDownloads(sql: Sql, limit: number): Promise<Download[]> {
  return sql.select().from(downloads).orderBy(desc(downloads.size)).limit(limit);
}

export async function deleteDownload(sql: Sql, { mediaKey, size }: Download): Promise<void> {
  await sql
    .delete(downloads)
    .where(and(eq(downloads.mediaKey, mediaKey), eq(downloads.size, size)));
}
