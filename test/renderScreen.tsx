import type { InitialState } from '@react-navigation/native';

import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootRouteParams, TabScreenParams } from '../src/navigation/routes';
import { renderNavigator, type RenderOptions } from './renderComponent';

type RouteParams = RootRouteParams & TabScreenParams;

const TAB_SCREEN_NAMES = ['Closet', 'Outfits', 'Collections', 'Calendar', 'Insights'];

function createInitialState(name: string, params: object | undefined): InitialState {
  if (!TAB_SCREEN_NAMES.includes(name)) return { routes: [{ name: 'Tabs' }, { name, params }] };

  const tabRoute = { name: `${name}Tab`, state: { routes: [{ name, params }] } };
  return { routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }] };
}

/** Opens a tab, or a screen above the Closet, in the app's real navigator. */
export function renderScreen<Name extends keyof RouteParams>(
  name: Name,
  { params, ...options }: RenderOptions & { params?: RouteParams[Name] } = {},
) {
  return renderNavigator(<RootNavigator />, options, createInitialState(name, params));
}
