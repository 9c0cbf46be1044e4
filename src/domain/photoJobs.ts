export type PhotoJobKind = 'removeBg';

/** Which AI jobs the user wants for a new photo. */
export type PhotoJobChoice = Record<PhotoJobKind, boolean>;

const PHOTO_JOB_KINDS: PhotoJobKind[] = ['removeBg'];

/** The chosen jobs in the order of their requests, as far as `remainingJobCount` allows. */
export function listPhotoJobKinds(
  choice: PhotoJobChoice,
  remainingJobCount: number,
): PhotoJobKind[] {
  return PHOTO_JOB_KINDS.filter((kind) => choice[kind]).slice(0, remainingJobCount);
}

export function isPhotoJobKind(value: string | null): value is PhotoJobKind {
  return PHOTO_JOB_KINDS.some((kind) => kind === value);
}
