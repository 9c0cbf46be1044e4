import type { ItemStatus } from '../../domain/itemStatus';
import type { TileBadge } from './ItemTile';

// Constants, so that a memoized tile receives the same badge on every render.
const OVER_LIMIT_BADGE: TileBadge = { label: 'Over free limit', icon: 'lock-outline' };
const BADGES_BY_STATE: Record<ItemStatus['processingState'], TileBadge | undefined> = {
  queued: { label: 'Pending upload', icon: 'cloud-upload-outline' },
  uploading: { label: 'Uploading', icon: 'cloud-upload' },
  processing: { label: 'Processing', icon: 'creation' },
  failed: { label: 'Failed', icon: 'alert-circle' },
  done: undefined,
};

export function getStatusBadge({
  processingState,
  isOverLimit,
}: ItemStatus): TileBadge | undefined {
  return isOverLimit ? OVER_LIMIT_BADGE : BADGES_BY_STATE[processingState];
}
