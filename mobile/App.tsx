import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { TimePickerContext } from '@/components/TimePickerContext';
import { fontSources } from '@/constants/fonts';
import { AccountProvider } from '@/hooks/AccountProvider';
import { usePreferences } from '@/hooks/usePreferences';
import { RuntimeContext, useServices } from '@/hooks/useRuntime';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/lib/runtime';
import { RootNavigator } from '@/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

function ThemedApp() {
  const services = useServices();
  const { locale, theme, isLoaded } = usePreferences();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  function handleRenderError(error: unknown) {
    services.crashReporter.recordError(error);
    SplashScreen.hide();
  }

  if (!isLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <DesignSystemProvider themeName={theme === 'system' ? systemThemeName : theme}>
      <ErrorBoundary onError={handleRenderError}>
        <TimePickerContext value={services}>
          <AccountProvider>
            <RootNavigator onReady={SplashScreen.hide} />
          </AccountProvider>
        </TimePickerContext>
      </ErrorBoundary>
    </DesignSystemProvider>
  );
}

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <ThemedApp />
    </RuntimeContext>
  );
}
