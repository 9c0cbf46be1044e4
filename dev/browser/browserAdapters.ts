import { expoPhotoPicker } from '../../src/services/device/expoPhotoPicker';
import type { Services } from '../../src/services/Services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDialogs, showDialog } from './browserDialogs';
import { browserFileDownloader } from './browserFileDownloader';
import { browserFileStore } from './browserFileStore';
import { browserSharing } from './browserSharing';
import { browserViewCapture } from './browserViewCapture';
import { PREVIEW_SETTINGS } from './previewSettings';

/** Replaces the services whose native modules do not work in a browser. */
export const browserAdapters: Partial<Services> = {
  datePicker: BrowserDatePicker,
  dialogs: browserDialogs,
  fileDownloader: browserFileDownloader,
  fileStore: browserFileStore,
  haptics: { play: () => undefined },
  photoPicker: {
    ...expoPhotoPicker,
    takePhoto: async () =>
      localStorage.getItem(PREVIEW_SETTINGS.isCameraDenied)
        ? { status: 'permissionDenied' }
        : expoPhotoPicker.takePhoto(),
  },
  secureStore: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    delete: async (key) => localStorage.removeItem(key),
  },
  sharing: browserSharing,
  systemSettings: {
    async open() {
      await showDialog('System settings', "On a phone, this opens Pleat's settings.", ['OK']);
    },
  },
  viewCapture: browserViewCapture,
};
