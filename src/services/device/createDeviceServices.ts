import { Linking } from 'react-native';

import type { Services } from '../Services';
import { alertDialogs } from './alertDialogs';
import { expoCryptography } from './expoCryptography';
import { expoFileDownloader } from './expoFileDownloader';
import { expoFileStore } from './expoFileStore';
import { expoHaptics } from './expoHaptics';
import { expoLocation } from './expoLocation';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoPhotoProcessor } from './expoPhotoProcessor';
import { expoSecureStore } from './expoSecureStore';
import { expoSharing } from './expoSharing';
import { expoSqliteDriver } from './expoSqliteDriver';
import { readDeviceLocale } from './readDeviceLocale';
import { SystemDatePicker } from './SystemDatePicker';
import { viewShotCapture } from './viewShotCapture';

/** Without the services that need a store or a sign-in provider, which each entry point adds. */
export function createDeviceServices(
  apiUrl: string,
): Omit<Services, 'appleSignIn' | 'billing' | 'googleSignIn'> {
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    clock: { now: () => new Date() },
    cryptography: expoCryptography,
    datePicker: SystemDatePicker,
    dialogs: alertDialogs,
    fileDownloader: expoFileDownloader,
    fileStore: expoFileStore,
    haptics: expoHaptics,
    links: { openUrl: (url) => Linking.openURL(url) },
    locale: readDeviceLocale(),
    location: expoLocation,
    networkMonitor: expoNetworkMonitor,
    photoPicker: expoPhotoPicker,
    photoProcessor: expoPhotoProcessor,
    secureStore: expoSecureStore,
    sharing: expoSharing,
    sqliteDriver: expoSqliteDriver,
    systemSettings: { open: () => Linking.openSettings() },
    viewCapture: viewShotCapture,
  };
}
