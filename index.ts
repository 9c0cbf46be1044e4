import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './App';
import { appleSignIn } from './src/services/device/appleSignIn';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createGoogleSignIn } from './src/services/device/googleSignIn';
import { createStoreBilling } from './src/services/device/storeBilling';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const services = {
  ...createDeviceServices(apiUrl),
  appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
  billing: createStoreBilling(),
  googleSignIn: webClientId ? createGoogleSignIn({ webClientId, iosClientId }) : null,
};

registerRootComponent(() => createElement(App, { services }));
