import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/core/device/ServicesContext';
import type { DeviceServices } from '@/core/device/services';
import type { AppStore } from '@/core/store/store';

type Props = { store: AppStore; services: DeviceServices; children: ReactNode };

export function AppProviders({ store, services, children }: Props) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
