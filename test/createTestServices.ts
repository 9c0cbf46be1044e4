import type { DeviceLocale } from '../src/services/DeviceLocale';
import type { DownloadRequest } from '../src/services/FileDownloader';
import type { Services } from '../src/services/Services';
import { FakeClock } from './fakes/FakeClock';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeDialogs } from './fakes/FakeDialogs';
import { FakeLocation } from './fakes/FakeLocation';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakePhotoPicker } from './fakes/FakePhotoPicker';
import { FakePhotoProcessor } from './fakes/FakePhotoProcessor';
import { InMemoryFileStore } from './fakes/InMemoryFileStore';
import { InMemorySecureStore } from './fakes/InMemorySecureStore';
import { NodeCryptography } from './fakes/NodeCryptography';
import { SqlJsDriver } from './fakes/SqlJsDriver';
import { createFakeBilling } from './fakes/createFakeBilling';

const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  currency: 'EUR',
  temperatureUnit: 'C',
  firstWeekday: 1,
  timeZone: 'Europe/Amsterdam',
  decimalSeparator: '.',
};

async function rejectRequest(): Promise<Response> {
  throw new TypeError('Network request failed');
}

/** Fakes for every service. The device is offline until a test passes its own `fetch`. */
export function createTestServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const fakes = {
    apiUrl: 'http://api.test',
    fetch: rejectRequest,
    appleSignIn: null,
    billing: createFakeBilling(),
    clock: new FakeClock(),
    cryptography: new NodeCryptography(),
    datePicker: FakeDatePicker,
    dialogs: new FakeDialogs(),
    fileDownloader: {
      download: jest.fn(async (_request: DownloadRequest) => 'file:///cache/download'),
      deleteDownloads: jest.fn(async () => undefined),
    },
    fileStore: new InMemoryFileStore(),
    googleSignIn: null,
    haptics: { play: jest.fn() },
    links: { openUrl: jest.fn(async () => undefined) },
    locale: TEST_LOCALE,
    location: new FakeLocation(),
    networkMonitor: new FakeNetworkMonitor(),
    photoPicker: new FakePhotoPicker(),
    photoProcessor: new FakePhotoProcessor(),
    secureStore: new InMemorySecureStore(),
    sharing: { shareFile: jest.fn(async () => undefined) },
    sqliteDriver: new SqlJsDriver(),
    systemSettings: { open: jest.fn(async () => undefined) },
    viewCapture: { capture: jest.fn(async () => 'file:///captured/view.jpg') },
  } satisfies Services;

  return Object.assign(fakes, overrides);
}

export type TestServices = ReturnType<typeof createTestServices<object>>;
