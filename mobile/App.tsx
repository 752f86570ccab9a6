import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { AppState, useColorScheme } from 'react-native';

import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { TimePickerContext } from '@/components/TimePickerContext';
import { fontSources } from '@/constants/fonts';
import { AccountProvider } from '@/hooks/AccountProvider';
import { usePreferences } from '@/hooks/usePreferences';
import { RuntimeContext, useRuntime, useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/lib/runtime';
import { RootNavigator } from '@/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

/** iOS also renders the app in a background launch, so a failure can predate the user's visit. */
function SessionErrorBoundary({ children }: { children: ReactNode }) {
  const { services, session } = useRuntime();
  const { loadError } = useSession();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') session.retryLoad();
    });
    return () => subscription.remove();
  }, [session]);

  function handleRenderError(error: unknown) {
    services.crashReporter.recordError(error);
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary
      key={loadError ? 'loadFailed' : 'default'}
      onError={handleRenderError}
      onRetry={() => session.retryLoad()}
    >
      {children}
    </ErrorBoundary>
  );
}

function ThemedApp() {
  const services = useServices();
  const { locale, theme, isLoaded } = usePreferences();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  if (!isLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <DesignSystemProvider themeName={theme === 'system' ? systemThemeName : theme}>
      <SessionErrorBoundary>
        <TimePickerContext value={services}>
          <AccountProvider>
            <RootNavigator onReady={SplashScreen.hide} />
          </AccountProvider>
        </TimePickerContext>
      </SessionErrorBoundary>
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
