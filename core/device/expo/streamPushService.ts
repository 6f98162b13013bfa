import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushService } from '../services';
import { onChangeEvent } from '@/core/live/changeEvents';

const TOKEN_KEY = 'rostra/push-token';

/** Delivers notifications from the event stream, so only while the app is open. */
export const streamPushService: PushService = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onMessage: (listener) =>
    onChangeEvent(({ topic, id }) => {
      if (topic === 'notifications' && id) listener({ notificationId: id });
    }),
};
