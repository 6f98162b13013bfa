import type { PushMessage, PushService } from '@/core/device/services';

const TEST_MESSAGE = { title: 'Test message', body: 'Sent by the fake push service' };

/** Passes on the messages of `source`, and emits a test message when `emitPushMessage()` is called in the console. */
export function createFakePushService(source: PushService): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  Object.assign(globalThis, {
    emitPushMessage: (message: PushMessage = TEST_MESSAGE) => listeners.forEach((listener) => listener(message)),
  });
  return {
    register: async () => 'fake-push-token',
    onMessage(listener) {
      listeners.add(listener);
      const unsubscribe = source.onMessage(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
