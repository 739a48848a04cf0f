import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/services/services';
import { createRuntime, type Runtime } from '@/stores/runtime';
import { FONT_SOURCES } from '@/themes/typography';

import { StartupErrorScreen } from './ErrorScreens';
import { RuntimeProvider } from './RuntimeProvider';

type Startup = { runtime: Runtime } | { error: unknown };

interface AppRootProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the runtime are ready, then renders `children`. */
export function AppRoot({ services, children }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const [startup, setStartup] = useState<Startup | null>(null);
  // A font error leaves the system font, with which a race can still be timed.
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  const startRuntime = useCallback(() => {
    createRuntime(services).then(
      (runtime) => setStartup({ runtime }),
      (error: unknown) => setStartup({ error }),
    );
  }, [services]);

  useEffect(startRuntime, [startRuntime]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {'runtime' in startup ? (
              <RuntimeProvider runtime={startup.runtime}>{children}</RuntimeProvider>
            ) : (
              <StartupErrorScreen error={startup.error} onRetry={startRuntime} />
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
