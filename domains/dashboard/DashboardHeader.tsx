import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';

import { Avatar } from '@/components/base/Avatar';
import { Touchable } from '@/components/base/Touchable';
import { IconButton } from '@/components/controls/IconButton';
import { LargeHeader } from '@/components/layout/Header';
import { formatDate } from '@/core/format/dates';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { sizes } from '@/tokens/layout';

export function DashboardHeader({ unreadCount }: { unreadCount: number }) {
  const { name } = useMe().staff;
  return (
    <LargeHeader
      title="Today"
      subtitle={formatDate(useToday(), 'EEEE, d MMM')}
      actions={
        <>
          <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
          <IconButton
            icon={Bell}
            label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
            count={unreadCount}
            onPress={() => router.push('/notifications')}
          />
          <Touchable aria-label="Profile" onPress={() => router.push('/profile')}>
            <Avatar name={name} tone="primary" size={sizes.touchTarget} />
          </Touchable>
        </>
      }
    />
  );
}
