import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { applyPreviewFontScale } from './browser/applyPreviewFontScale';
import { applyPreviewStyles } from './browser/applyPreviewStyles';
import { createDevServices } from './createDevServices';
import { TestLogins } from './TestLogins';

if (Platform.OS === 'web') {
  applyPreviewStyles();
  applyPreviewFontScale();
}

const services = createDevServices();

registerRootComponent(() =>
  createElement(App, { services, signInFooter: createElement(TestLogins) }),
);
