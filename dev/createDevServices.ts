import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/Services';
import { browserAdapters } from './browser/browserAdapters';
import { simulateStoreFaults } from './browser/simulateStoreFaults';
import { FakeBilling } from './FakeBilling';
import { fakeAppleSignIn, fakeGoogleSignIn } from './fakeSocialSignIn';
import { getDevApiUrl } from './getDevApiUrl';

export function createDevServices(): Services {
  const isBrowser = Platform.OS === 'web';
  const services = {
    ...createDeviceServices(getDevApiUrl()),
    ...(isBrowser ? browserAdapters : {}),
  };
  const billing = new FakeBilling(services);
  return {
    ...services,
    appleSignIn: Platform.OS === 'android' ? null : fakeAppleSignIn,
    billing: isBrowser ? simulateStoreFaults(billing) : billing,
    googleSignIn: fakeGoogleSignIn,
  };
}
