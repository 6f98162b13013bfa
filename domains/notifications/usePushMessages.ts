import { router } from 'expo-router';
import { use, useEffect } from 'react';

import { CoverContext } from '@/components/overlays/Cover';
import { useToast } from '@/components/overlays/Toast';
import { fetchQuery, sendMutation } from '@/core/api/requests';
import { useServices } from '@/core/device/ServicesContext';
import type { PushMessage } from '@/core/device/services';
import { useAppDispatch } from '@/core/store/hooks';

/** Registers this installation and shows each push message as a toast that opens its record. */
export function usePushMessages() {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isCovered = use(CoverContext) !== null;

  useEffect(() => {
    // A failed registration is repeated on the next start, and the inbox does not depend on it.
    push
      .register()
      .then((token) => dispatch(sendMutation('registerPushToken', { pushTokenRegistration: { token } })))
      .catch(() => undefined);
  }, [dispatch, push]);

  useEffect(() => {
    // A toast is drawn above the lock screen, where anyone could read it.
    if (isCovered) return;

    async function showMessage(message: PushMessage) {
      const id = 'notificationId' in message ? message.notificationId : undefined;
      const { title, route } =
        'title' in message ? message : await dispatch(fetchQuery('getNotification', { id: message.notificationId }));

      function openRoute(target: string) {
        if (id) dispatch(sendMutation('markNotificationsRead', { notificationRead: { id } })).catch(() => undefined);
        router.push(target);
      }

      showToast({
        message: title,
        tone: 'neutral',
        action: route ? { label: 'Open', onPress: () => openRoute(route) } : undefined,
      });
    }
    // A message that cannot be fetched is still in the inbox.
    return push.onMessage((message) => void showMessage(message).catch(() => undefined));
  }, [dispatch, isCovered, push, showToast]);
}
