import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';

import { formatPeriods } from '../classSlot';
import { useContactLinks } from '@/components/controls/ContactActions';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import type { Absentee } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';

function AbsenteeRow({ absentee, date }: { absentee: Absentee; date: string }) {
  const { studentId, name, sectionLabel, guardianName, guardianPhone, absentPeriods } = absentee;
  const { callPhone, textPhone } = useContactLinks();
  const collegeName = useMe().institution.name;
  const periods = formatPeriods(absentPeriods);
  const guardian = `${guardianName || 'the guardian'} about ${name}`;
  const message = `${name} was absent from ${periods.toLowerCase()} at ${collegeName} on ${formatDate(date, 'd MMMM')}.`;
  return (
    <ListRow
      title={name}
      subtitle={`${sectionLabel}\n${joinDetails(periods, !guardianPhone && 'No guardian phone')}`}
      onPress={() => router.push(`/students/${studentId}?tab=attendance`)}
      action={
        guardianPhone !== '' && (
          <>
            <IconButton
              icon={MessageCircle}
              label={`Text ${guardian}`}
              onPress={() => textPhone(guardianPhone, message)}
            />
            <IconButton icon={Phone} label={`Call ${guardian}`} onPress={() => callPhone(guardianPhone)} />
          </>
        )
      }
    />
  );
}

type Props = { date: string; departmentId: string | undefined; header: ReactNode };

export function AbsenteeList({ date, departmentId, header }: Props) {
  return (
    <PagedList
      resource={usePagedResource('listAbsentees', { date, departmentId })}
      subject="the absentees"
      header={header}
      getKey={({ studentId }) => studentId}
      renderItem={(absentee) => <AbsenteeRow absentee={absentee} date={date} />}
      empty={
        <EmptyState
          compact
          icon={UserCheck}
          title="No absentees"
          message="Nobody is absent from the classes marked so far."
        />
      }
    />
  );
}
