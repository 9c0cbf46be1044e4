import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/Services';
import { browserAdapters } from './browser/browserAdapters';
import { getDevApiUrl } from './getDevApiUrl';

export function createDevServices(): Services {
  return {
    ...createDeviceServices(getDevApiUrl()),
    ...(Platform.OS === 'web' ? browserAdapters : {}),
  };
}
