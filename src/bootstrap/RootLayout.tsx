import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';

import { ToastHost } from '@/components/ui/Toast';
import { useRaceStore, useRuntime } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { selectActiveRace } from '@/stores/raceStore';
import { useTheme } from '@/themes/ThemeContext';

import { useStoreToasts } from './useStoreToasts';

function useReturnToActiveRace(): void {
  const { raceStore } = useRuntime();
  const [launchPathname] = useState(usePathname());
  useEffect(() => {
    if (selectActiveRace(raceStore.getState()) && launchPathname !== '/live') router.push('/live');
  }, [raceStore, launchPathname]);
}

/** A toast must cover neither START, which is in the header, nor a card of a running race. */
function RaceAwareToastHost(): ReactNode {
  const isReady = useRaceStore((state) => state.race?.state === 'ready');
  return <ToastHost isOverHeader={usePathname() === '/live' && !isReady} />;
}

export function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const { setColorScheme } = useServices();
  useReturnToActiveRace();
  useStoreToasts();
  useEffect(() => setColorScheme(isDark ? 'dark' : 'light'), [setColorScheme, isDark]);

  // The navigator's own background shows during a transition.
  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        {/* iOS can swipe back from anywhere on the screen, which would cancel a sliding tap. */}
        <Stack.Screen name="live" options={{ gestureEnabled: false, animation: 'none' }} />
      </Stack>
      <RaceAwareToastHost />
    </ThemeProvider>
  );
}
