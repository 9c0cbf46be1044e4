import { isRefusal } from '../api/errors';
import {
  deleteDownload,
  deleteUpload,
  listDownloads,
  listUnfinishedUploadKeys,
  updateUpload,
  type Download,
} from '../db/transferRepository';
import type { SyncContext } from './SyncContext';

const CONCURRENT_UPLOAD_COUNT = 3;
const CONCURRENT_DOWNLOAD_COUNT = 6;

/** Waits for every transfer, so that none outlives its step, then throws the first failure. */
async function waitForAll(transfers: Promise<void>[]): Promise<void> {
  const outcomes = await Promise.allSettled(transfers);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

async function uploadMedia({ database, media }: SyncContext, mediaKey: string): Promise<void> {
  await database.write((transaction) =>
    updateUpload(transaction, mediaKey, { state: 'uploading' }),
  );
  try {
    await media.upload(mediaKey);
    await database.write((transaction) => deleteUpload(transaction, mediaKey));
  } catch (error) {
    if (isRefusal(error)) {
      // The mutation is now sent without its media. Its rejection then carries this code.
      await database.write((transaction) =>
        updateUpload(transaction, mediaKey, { state: 'refused', errorCode: error.code }),
      );
      return;
    }
    await database.write((transaction) => updateUpload(transaction, mediaKey, { state: 'queued' }));
    throw error;
  }
}

/** Uploads the next few files. Returns false when none was waiting. */
export async function uploadNextMedia(context: SyncContext): Promise<boolean> {
  const mediaKeys = await listUnfinishedUploadKeys(context.database.reader);
  await waitForAll(
    mediaKeys.slice(0, CONCURRENT_UPLOAD_COUNT).map((mediaKey) => uploadMedia(context, mediaKey)),
  );
  return mediaKeys.length > 0;
}

async function downloadMedia({ database, media }: SyncContext, download: Download): Promise<void> {
  try {
    await media.getUri(download.mediaKey, download.size);
  } catch (error) {
    // A refused key belongs to a photo that was replaced or deleted after its row was received.
    if (!isRefusal(error)) throw error;
  }
  await database.write((transaction) => deleteDownload(transaction, download));
}

/** Downloads the next few files. Returns false when none was waiting. */
export async function downloadNextMedia(context: SyncContext): Promise<boolean> {
  const downloads = await listDownloads(context.database.reader, CONCURRENT_DOWNLOAD_COUNT);
  await waitForAll(downloads.map((download) => downloadMedia(context, download)));
  return downloads.length > 0;
}
