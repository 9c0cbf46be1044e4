import type { Item } from './entities';

export interface ItemStatus {
  processingState: 'queued' | 'uploading' | Item['processingState'];
  /** The code of the failed upload, mutation or job. */
  processingError: string | null;
  /** The item was added beyond the free limit and stays on this phone until there is room. */
  isOverLimit: boolean;
}

interface LocalItemState {
  uploadState: 'queued' | 'uploading' | 'refused' | null;
  /** The mutation that carries the photo is pending. */
  hasUnsentPhoto: boolean;
  /** Why the mutation that carries the photo was rejected. */
  rejectionCode: string | null;
  hasActiveJob: boolean;
}

/** Combines the server's processing state with the work that is still on the phone. */
export function getItemStatus(
  item: Pick<Item, 'processingState' | 'processingError'>,
  localState: LocalItemState,
): ItemStatus {
  const { uploadState, hasUnsentPhoto, rejectionCode, hasActiveJob } = localState;
  const status = { processingError: null, isOverLimit: false };

  if (rejectionCode === 'item_limit_reached')
    return { ...status, processingState: 'queued', isOverLimit: true };
  if (rejectionCode)
    return { ...status, processingState: 'failed', processingError: rejectionCode };
  if (hasUnsentPhoto)
    return { ...status, processingState: uploadState === 'queued' ? 'queued' : 'uploading' };
  if (hasActiveJob) return { ...status, processingState: 'processing' };
  return {
    ...status,
    processingState: item.processingState,
    processingError: item.processingError,
  };
}
