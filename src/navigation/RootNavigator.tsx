import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {lazy, type ReactElement} from 'react';
import {ErrorState} from '../components/ErrorState';
import {Screen} from '../components/Screen';
import {useGetCardHoldersQuery, type QueryError} from '../redux/api';
import {useAppSelector} from '../redux/hooks';
import {AboutScreen} from '../screens/About/AboutScreen';
import {BackupScreen} from '../screens/Backup/BackupScreen';
import {CardHolderScreen} from '../screens/CardHolders/CardHolderScreen';
import {CardHoldersScreen} from '../screens/CardHolders/CardHoldersScreen';
import {DayDetailScreen} from '../screens/DayDetail/DayDetailScreen';
import {DisclaimerScreen} from '../screens/Disclaimer/DisclaimerScreen';
import {ImportScreen} from '../screens/Import/ImportScreen';
import {RestPlannerScreen} from '../screens/RestPlanner/RestPlannerScreen';
import {WelcomeScreen} from '../screens/Welcome/WelcomeScreen';
import {LoadingScreen, renderScreenBoundary} from './ScreenBoundary';
import {TabNavigator} from './TabNavigator';
import type {RootParamList} from './types';

// Start-up evaluates neither the report code, the map data nor the licence texts.
const ReportScreen = lazy(async () => ({
  default: (await import('../screens/Reports/ReportScreen')).ReportScreen,
}));
const RouteMapScreen = lazy(async () => ({
  default: (await import('../screens/RouteMap/RouteMapScreen')).RouteMapScreen,
}));
const LicensesScreen = lazy(async () => ({
  default: (await import('../screens/About/LicensesScreen')).LicensesScreen,
}));

/** From iOS 26, a swipe anywhere goes back, which competes with a screen's own gestures. */
const EDGE_SWIPE_ONLY = {fullScreenGestureEnabled: false};

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const isDisclaimerAccepted = useAppSelector(state => state.settings.isDisclaimerAccepted);
  // The first query opens the database, and every screen needs its result.
  const {data: holders, error, refetch} = useGetCardHoldersQuery();

  if (error) {
    return (
      <Screen>
        <ErrorState cause={(error as QueryError).code} onRetry={refetch} />
      </Screen>
    );
  }
  if (!holders) {
    return <LoadingScreen />;
  }
  return (
    <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{headerShown: false}}>
      {isDisclaimerAccepted ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="DayDetail" component={DayDetailScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="RestPlanner" component={RestPlannerScreen} />
          <Stack.Screen name="RouteMap" component={RouteMapScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="CardHolders" component={CardHoldersScreen} />
          <Stack.Screen name="CardHolder" component={CardHolderScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    </Stack.Navigator>
  );
}
