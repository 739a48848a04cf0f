import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ignoreFailure } from '@/services/ignoreFailure';
import type { Services } from '@/services/services';

import { AppRoot } from './AppRoot';
import { installTextDecoder } from './installTextDecoder';

/** Starts the app with the given implementations of the device's capabilities. */
export function registerApp(services: Services): void {
  installTextDecoder();
  ignoreFailure(preventAutoHideAsync());
  const routeContext = require.context('../../app');

  registerRootComponent(function App(): ReactNode {
    return (
      <AppRoot services={services}>
        <ExpoRoot context={routeContext} />
      </AppRoot>
    );
  });
}
