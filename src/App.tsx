import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { NewerDatabaseError } from './db/database';
import { getDirection } from './i18n/languageInfo';
import { LanguageProvider } from './i18n/LanguageProvider';
import type { Device } from './ports/device';
import type { Language } from './schedule/languages';
import type { Settings } from './schedule/settings';
import { CrashScreen, DatabaseFailureScreen } from './screens/failure/FailureScreens';
import { useInboxSubscription } from './screens/import/useFileInbox';
import { RootNavigator } from './screens/RootNavigator';
import { useAppSelector } from './store/hooks';
import { createDefaultSettings, openStore } from './store/startup';
import type { AppStore } from './store/store';
import { DeviceContext, useDevice } from './ui/DeviceContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './ui/theme';

interface AppProps {
  device: Device;
  /** Tells the host which interface language is showing. */
  onLanguageChange?: (language: Language) => void;
}

type Startup =
  { status: 'opening' } | { status: 'ready'; store: AppStore } | { status: 'failed'; error: unknown };

function LocalizedLayout({
  uiLang,
  clock24,
  children,
}: Pick<Settings, 'uiLang' | 'clock24'> & { children: ReactNode }): ReactNode {
  const { region, currency } = useDevice().getLocale();
  return (
    <LanguageProvider language={uiLang} region={region} currency={currency} clock24={clock24}>
      <View style={[styles.fill, { direction: getDirection(uiLang) }]}>{children}</View>
    </LanguageProvider>
  );
}

function LoadedApp({ onLanguageChange }: Omit<AppProps, 'device'>): ReactNode {
  const uiLang = useAppSelector((state) => state.settings.uiLang);
  const clock24 = useAppSelector((state) => state.settings.clock24);
  // Outside the error boundary, so that recovering from a crash does not open the launch file again.
  useInboxSubscription();
  useEffect(() => {
    onLanguageChange?.(uiLang);
  }, [onLanguageChange, uiLang]);
  return (
    <LocalizedLayout uiLang={uiLang} clock24={clock24}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </LocalizedLayout>
  );
}

export function App({ device, onLanguageChange }: AppProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    if (startup.status !== 'opening') return;
    openStore(device).then(
      (store) => setStartup({ status: 'ready', store }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [device, startup.status]);

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.surface }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <ThemeContext value={theme}>
            <StatusBar style="auto" />
            {startup.status === 'ready' && (
              <Provider store={startup.store}>
                <LoadedApp onLanguageChange={onLanguageChange} />
              </Provider>
            )}
            {startup.status === 'failed' && (
              <LocalizedLayout {...createDefaultSettings(device)}>
                <DatabaseFailureScreen
                  isFromNewerVersion={startup.error instanceof NewerDatabaseError}
                  onRetry={() => setStartup({ status: 'opening' })}
                />
              </LocalizedLayout>
            )}
          </ThemeContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
