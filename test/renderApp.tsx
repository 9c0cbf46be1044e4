import { renderAsync } from '@testing-library/react-native';

import { App } from '../App';
import type { Services } from '../src/services/Services';

/** Launches the whole app, which restores its session from `services.secureStore` and syncs. */
export function renderApp(services: Services) {
  return renderAsync(<App services={services} />);
}
