import { NativeModules, Platform } from 'react-native';

import { PREVIEW_SETTINGS } from './browser/previewSettings';

/** The dev server runs on the computer that serves the bundle, whose LAN address a phone knows. */
export function getDevApiUrl(): string {
  if (Platform.OS !== 'web')
    return getApiUrlOnHost(NativeModules.SourceCode.getConstants().scriptURL);
  return localStorage.getItem(PREVIEW_SETTINGS.apiUrl) ?? getApiUrlOnHost(location.href);
}

function getApiUrlOnHost(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
