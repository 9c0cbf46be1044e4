import type { Item } from './entities';

export type PhotoJobKind = 'removeBg' | 'enhance';

/** Which AI jobs are enabled for a new photo. */
export type PhotoJobChoice = Record<PhotoJobKind, boolean>;

const PHOTO_JOB_KINDS: PhotoJobKind[] = ['removeBg', 'enhance'];

/** The chosen jobs in the order of their requests, as far as `remainingJobCount` allows. */
export function listPhotoJobKinds(
  choice: PhotoJobChoice,
  remainingJobCount: number,
): PhotoJobKind[] {
  return PHOTO_JOB_KINDS.filter((kind) => choice[kind]).slice(0, remainingJobCount);
}

/** The jobs whose results the item's displayed photo has. */
export function listAppliedJobKinds({
  isBackgroundRemoved,
  isEnhanced,
}: Pick<Item, 'isBackgroundRemoved' | 'isEnhanced'>): PhotoJobKind[] {
  const isApplied: PhotoJobChoice = { removeBg: isBackgroundRemoved, enhance: isEnhanced };
  return PHOTO_JOB_KINDS.filter((kind) => isApplied[kind]);
}

export const PHOTO_JOB_PAYWALL_REASONS = {
  removeBg: 'removeBackground',
  enhance: 'enhance',
} as const;

export function isPhotoJobKind(value: string | null): value is PhotoJobKind {
  return PHOTO_JOB_KINDS.some((kind) => kind === value);
}
