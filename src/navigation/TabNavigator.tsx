import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {lazy, type ReactElement} from 'react';
import {useFileInbox} from '../hooks/useFileInbox';
import {CalendarScreen} from '../screens/Calendar/CalendarScreen';
import {DashboardScreen} from '../screens/Dashboard/DashboardScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {renderScreenBoundary} from './ScreenBoundary';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const ReportsScreen = lazy(async () => ({
  default: (await import('../screens/Reports/ReportsScreen')).ReportsScreen,
}));

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  // The tabs mount only after the disclaimer, so a file that launched the app waits for it.
  useFileInbox();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenBoundary}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
