import { ApiError, NetworkError } from './errors';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_MESSAGE = "Pleat's server is having trouble. Please try again in a moment.";
const STORAGE_FULL_CAUSE = /disk is full|no space left|ENOSPC|out of space|enough space/i;

/** The user's words for the codes of the API, of rejected mutations and of failed jobs. */
const MESSAGES_BY_CODE: Record<string, string> = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  unauthorized: 'Please sign in again. Your closet is safe on this device.',
  account_deleted: 'This account has been deleted.',
  subscription_required: 'This needs Pleat Plus.',
  quota_exhausted: "You've used this month's AI jobs. Limit resets on the 1st.",
  invalid_identity: "We couldn't confirm that sign-in. Please try again.",
  email_not_verified:
    "We couldn't confirm your e-mail address that way. Sign in with a code instead.",
  invalid_purchase: "We couldn't confirm that purchase with the store.",
  purchase_in_use:
    'This subscription belongs to another Pleat account. Sign in to that one to use it.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
  mail_unavailable: "We couldn't send the e-mail. Please try again in a moment.",
  internal_error: SERVER_MESSAGE,
  service_unavailable: SERVER_MESSAGE,
  payload_too_large: 'The photo is too large to upload.',
  storage_limit_reached: "Your account's photo storage is full. Delete some items to make room.",
  unsupported_media_type: "The photo's format isn't supported.",
  corrupt_image: 'The photo is damaged.',
  invalid_mutation: 'It conflicts with a change made on another device.',
  row_deleted: 'It was deleted on another device.',
  row_not_found: "It isn't in your account yet.",
  reference_not_found: "It uses something that isn't in your account yet.",
  media_missing: "Its photo couldn't be uploaded.",
  item_limit_reached: 'Your free closet is full. It stays on this device until there is room.',
  outfit_limit_reached:
    'Your free outfits are used up. It stays on this device until there is room.',
  read_only: 'It is read-only without Pleat Plus.',
  already_requested: 'Already requested',
  no_garment_found: "We couldn't find a garment in this photo.",
  closet_incomplete:
    "Add more items to get suggestions. Items that are still uploading don't count yet.",
  seed_conflict:
    "Those pieces can't be worn together. An outfit has room for one coat or jacket, over one blazer or cardigan.",
  closet_changed: 'Your closet changed while we were working. Please try again.',
  source_changed: 'The photo changed while we were working on it.',
};

export function getMessageForCode(code: string | null): string {
  return MESSAGES_BY_CODE[code ?? ''] ?? GENERIC_MESSAGE;
}

/** Names the cause of a failed request or a failed local write in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return error.isTimeout
      ? 'This is taking too long. Check your connection and try again.'
      : "Can't reach Pleat. Check your connection and try again.";
  }
  if (error instanceof ApiError) return getMessageForCode(error.code ?? 'service_unavailable');
  if (!(error instanceof Error)) return GENERIC_MESSAGE;
  // Drizzle wraps the driver's error, and its own message contains the user's text.
  if (error.cause) return getErrorMessage(error.cause);
  return STORAGE_FULL_CAUSE.test(error.message)
    ? 'This device is out of storage. Free some space and try again.'
    : GENERIC_MESSAGE;
}

/** For a failed photo import. An image decoder's errors have no recognizable form, so they are the default. */
export function getPhotoErrorMessage(error: unknown): string {
  const message = getErrorMessage(error);
  return message === GENERIC_MESSAGE ? "The photo couldn't be read." : message;
}
