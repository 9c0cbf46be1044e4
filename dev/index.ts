import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { applyPreviewStyles } from './browser/applyPreviewStyles';
import { createDevServices } from './createDevServices';
import { TestLogins } from './TestLogins';

if (Platform.OS === 'web') applyPreviewStyles();

const services = createDevServices();

registerRootComponent(() =>
  createElement(App, { services, signInFooter: createElement(TestLogins) }),
);
