import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {OverlayProvider} from './src/components/Overlay';
import {useDeviceClockSync} from './src/hooks/useDeviceClockSync';
import {FormatterProvider} from './src/hooks/useFormatter';
import {ServicesContext, useServices} from './src/hooks/useServices';
import {createNavigationTheme} from './src/navigation/navigationTheme';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ScreenBoundary} from './src/navigation/ScreenBoundary';
import {useAppSelector} from './src/redux/hooks';
import type {AppServices} from './src/services/types';
import {startApp, type AppRuntime} from './src/startApp';
import {ThemeProvider, useTheme} from './src/theme/ThemeProvider';

function ThemedNavigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ScreenBoundary>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ScreenBoundary>
    </NavigationContainer>
  );
}

function AppContent(): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  const services = useServices();
  useEffect(() => services.setNativeAppearance(appearance), [services, appearance]);
  useDeviceClockSync();
  return (
    <ThemeProvider appearance={appearance}>
      <FormatterProvider>
        <ThemedNavigation />
      </FormatterProvider>
    </ThemeProvider>
  );
}

export function App({services}: {services: AppServices}): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  useEffect(() => {
    startApp(services).then(setRuntime);
  }, [services]);

  // Until the settings are read, the native window's background shows.
  if (!runtime) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={runtime.i18n}>
              <AppContent />
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
