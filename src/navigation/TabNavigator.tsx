import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { RouteConfigComponent } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { Icon, type IconName } from '../components/common/Icon';
import { ThumbnailRenderer } from '../components/outfits/ThumbnailRenderer';
import { useIsTablet } from '../hooks/useIsTablet';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ClosetScreen } from '../screens/closet/ClosetScreen';
import { CollectionsScreen } from '../screens/collections/CollectionsScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { OutfitsScreen } from '../screens/outfits/OutfitsScreen';
import type { TabRouteParams, TabScreenParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRouteParams>();
const Stack = createNativeStackNavigator<TabScreenParams>();

const ClosetStack = createTabStack('Closet', ClosetScreen);
const OutfitsStack = createTabStack('Outfits', OutfitsScreen);
const CollectionsStack = createTabStack('Collections', CollectionsScreen);
const CalendarStack = createTabStack('Calendar', CalendarScreen);
const InsightsStack = createTabStack('Insights', InsightsScreen);

export function TabNavigator(): ReactElement {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';

  return (
    <>
      {/* The tabs cover it. */}
      <ThumbnailRenderer />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tab.Screen
          name="ClosetTab"
          component={ClosetStack}
          options={createTabOptions('Closet', 'wardrobe-outline', 'wardrobe')}
        />
        <Tab.Screen
          name="OutfitsTab"
          component={OutfitsStack}
          options={createTabOptions('Outfits', 'tshirt-crew-outline', 'tshirt-crew')}
        />
        <Tab.Screen
          name="CollectionsTab"
          component={CollectionsStack}
          options={createTabOptions('Collections', 'bag-suitcase-outline', 'bag-suitcase')}
        />
        <Tab.Screen
          name="CalendarTab"
          component={CalendarStack}
          options={createTabOptions('Calendar', 'calendar-blank-outline', 'calendar-blank')}
        />
        <Tab.Screen
          name="InsightsTab"
          component={InsightsStack}
          options={createTabOptions('Insights', 'chart-box-outline', 'chart-box')}
        />
      </Tab.Navigator>
    </>
  );
}

function createTabStack<Name extends keyof TabScreenParams>(
  name: Name,
  screen: NonNullable<RouteConfigComponent<TabScreenParams, Name>['component']>,
): ComponentType {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={name} component={screen} />
      </Stack.Navigator>
    );
  };
}

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'foreground' : 'foregroundMuted'}
      />
    ),
  };
}
