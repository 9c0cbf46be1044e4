import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createDevServices } from './createDevServices';
import { TestLogins } from './TestLogins';

const services = createDevServices();

registerRootComponent(() =>
  createElement(App, { services, signInFooter: createElement(TestLogins) }),
);
