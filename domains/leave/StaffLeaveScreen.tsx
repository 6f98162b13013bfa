import { useLocalSearchParams } from 'expo-router';

import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useResource } from '@/core/api/useResource';

import { MemberLeaveList } from './MemberLeaveList';

export function StaffLeaveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useResource('getStaff', { id });
  return (
    <Screen header={<NavigationHeader title="Leave" subtitle={member.data?.name} />}>
      <MemberLeaveList staffId={id} />
    </Screen>
  );
}
