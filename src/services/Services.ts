import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { Cryptography } from './Cryptography';
import type { DatePicker } from './DatePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { DeviceLocation } from './DeviceLocation';
import type { Dialogs } from './Dialogs';
import type { FileDownloader } from './FileDownloader';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { Links } from './Links';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoProcessor } from './PhotoProcessor';
import type { SecureStore } from './SecureStore';
import type { Sharing } from './Sharing';
import type { AppleSignIn, GoogleSignIn } from './SocialSignIn';
import type { SqliteDriver } from './SqliteDriver';
import type { SystemSettings } from './SystemSettings';
import type { ViewCapture } from './ViewCapture';

/** Everything outside the app's own code. An entry point constructs it and passes it to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  billing: Billing;
  clock: Clock;
  cryptography: Cryptography;
  datePicker: DatePicker;
  dialogs: Dialogs;
  fileDownloader: FileDownloader;
  fileStore: FileStore;
  /** Null in a build without Google client ids. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  links: Links;
  locale: DeviceLocale;
  location: DeviceLocation;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  photoProcessor: PhotoProcessor;
  secureStore: SecureStore;
  sharing: Sharing;
  sqliteDriver: SqliteDriver;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
}
