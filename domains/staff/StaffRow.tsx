import { router } from 'expo-router';

import { Avatar } from '@/components/base/Avatar';
import { Badge } from '@/components/base/Badge';
import { ListRow } from '@/components/lists/ListRow';
import type { Staff } from '@/core/api/generated/endpoints';

import { describePosition, getStatusLabel } from './staffRules';

export function StaffStatusBadge({ member }: { member: Staff }) {
  const label = getStatusLabel(member);
  return label ? <Badge label={label} tone={member.active ? 'warning' : 'neutral'} /> : null;
}

/** Opens the member's profile. */
export function StaffRow({ member, subtitle = describePosition(member) }: { member: Staff; subtitle?: string }) {
  return (
    <ListRow
      title={member.name}
      subtitle={subtitle}
      leading={<Avatar name={member.name} tone={member.active ? undefined : 'neutral'} />}
      trailing={getStatusLabel(member) && <StaffStatusBadge member={member} />}
      onPress={() => router.push(`/staff/${member.id}`)}
    />
  );
}
