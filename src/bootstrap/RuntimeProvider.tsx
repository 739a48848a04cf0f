import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { RuntimeContext } from '@/hooks/useRuntime';
import { selectActiveRace } from '@/stores/raceStore';
import type { Runtime } from '@/stores/runtime';
import { THEMES } from '@/themes/colors';
import { ThemeContext } from '@/themes/ThemeContext';

/** Reads are local, and writes invalidate them. With `gcTime: 0`, no screen opens on stale data. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const themeName = useStore(runtime.settingsStore, (state) => state.settings.themeName);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', runtime.handleAppStateChange);
    return () => subscription.remove();
  }, [runtime]);

  useEffect(
    () =>
      runtime.raceStore.subscribe((state, previous) => {
        const hasRaceStateChanged = state.race?.state !== previous.race?.state;
        const hasResultChanged = state.race !== previous.race && selectActiveRace(state) === null;
        const hasSaveRecovered = previous.isSaveFailing && !state.isSaveFailing;
        if (hasRaceStateChanged || hasResultChanged || hasSaveRecovered) {
          void queryClient.invalidateQueries();
        }
      }),
    [runtime, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
