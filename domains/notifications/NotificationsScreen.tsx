import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAction } from '@/components/feedback/useAction';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { type Notification, useMarkNotificationsReadMutation } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';

import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const notifications = usePagedResource('listNotifications', {});
  const [markRead] = useMarkNotificationsReadMutation();
  const markAll = useAction(() => markRead({ notificationRead: {} }).unwrap());
  const unreadCount = notifications.data?.unreadCount ?? 0;

  function openNotification({ id, readAt, route }: Notification) {
    // Offline the record still opens, and the notification stays unread.
    if (!readAt) void markRead({ notificationRead: { id } });
    router.push(route);
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title="Notifications"
          subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
          actions={
            unreadCount > 0 && (
              <IconButton icon={CheckCheck} label="Mark all as read" isBusy={markAll.isBusy} onPress={markAll.run} />
            )
          }
        />
      }
    >
      <PagedList
        resource={notifications}
        subject="notifications"
        getKey={(notification) => notification.id}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Tasks, leave decisions and reminders for you will appear here."
          />
        }
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
      />
    </Screen>
  );
}
