import { FIELD_LIMITS } from '../generated/vocabulary';

const WEB_SCHEME = /^https?:\/\//i;
// React Native's URL class validates almost nothing, so the host is matched here.
// A host needs a dot and no credentials, which also rejects every other scheme.
const HOST_AND_PATH = /^((?:[^\s/?#:@.\\]+\.)+[^\s/?#:@.\\]+)(?::\d{1,5})?(?:[/?#]\S*)?$/;

/** Returns `text` as an http or https URL, adding `https://` if it has no scheme, or else null. */
export function parseShoppingUrl(text: string): string | null {
  const trimmedText = text.trim();
  const scheme = WEB_SCHEME.exec(trimmedText)?.[0].toLowerCase() ?? 'https://';
  const hostAndPath = trimmedText.replace(WEB_SCHEME, '');
  const url = scheme + hostAndPath;
  return HOST_AND_PATH.test(hostAndPath) && url.length <= FIELD_LIMITS.urlLength ? url : null;
}

/** Returns the host of `url` without `www.`, for display. */
export function getDisplayHost(url: string): string {
  const host = HOST_AND_PATH.exec(url.replace(WEB_SCHEME, ''))?.[1] ?? url;
  return host.replace(/^www\./i, '');
}
