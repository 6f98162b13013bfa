import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import type { Staff, TimetableSlot } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { StaffRow } from '@/domains/staff/StaffRow';
import { describePosition } from '@/domains/staff/staffRules';
import { describeWeeklyPeriods } from '@/domains/timetable/week';

type Props = { sectionId: string; members: Staff[]; slots: TimetableSlot[] | undefined };

export function SectionFaculty({ sectionId, members, slots = [] }: Props) {
  const canEdit = useCan('updateSection');
  const editAction = {
    label: 'Choose faculty',
    icon: UserPlus,
    onPress: () => router.push(`/sections/${sectionId}/edit`),
  };

  function describeTeaching(member: Staff) {
    const memberSlots = slots.filter((slot) => slot.facultyId === member.id);
    if (memberSlots.length === 0) return describePosition(member);
    return joinDetails(
      [...new Set(memberSlots.map((slot) => slot.subject))].join(', '),
      describeWeeklyPeriods(memberSlots.length),
    );
  }

  if (members.length === 0)
    return (
      <EmptyState
        icon={Users}
        title="No faculty yet"
        message="Faculty mark attendance only for the sections that list them."
        action={canEdit ? editAction : undefined}
      />
    );
  return (
    <>
      <ListGroup>
        {members.map((member) => (
          <StaffRow key={member.id} member={member} subtitle={describeTeaching(member)} />
        ))}
      </ListGroup>
      {canEdit && <Button variant="tinted" {...editAction} />}
    </>
  );
}
