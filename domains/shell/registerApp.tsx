import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';

import { sendQueue } from '@/core/offline/queue/sendQueue';
import { restoreSession } from '@/core/session/sessionLifecycle';
import type { StoreDependencies } from '@/core/store/dependencies';
import { createStore } from '@/core/store/store';

import { AppProviders } from './AppProviders';

type Options = StoreDependencies & { routes: ComponentProps<typeof ExpoRoot>['context'] };

/** Starts the app. The UI and the background task share one store, so they never send an item together. */
export function registerApp({ apiUrl, services, routes }: Options) {
  void preventAutoHideAsync();
  const store = createStore({ apiUrl, services });

  services.backgroundSync.schedule(async () => {
    await store.dispatch(restoreSession());
    await store.dispatch(sendQueue());
  });

  registerRootComponent(() => (
    <AppProviders store={store} services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
