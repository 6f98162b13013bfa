import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eraser from 'lucide-react-native/icons/eraser';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { useContactLinks } from '@/components/controls/ContactActions';
import { IconButton } from '@/components/controls/IconButton';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import type { SectionMembership, Student } from '@/core/api/generated/endpoints';
import { useCan } from '@/core/session/MeContext';

import { type EnrolmentChange, EnrolmentSheet } from './EnrolmentSheet';

type Props = { student: Student; memberships: SectionMembership[] };

/** The header buttons of a student's screen. */
export function StudentActions({ student, memberships }: Props) {
  const { callPhone } = useContactLinks();
  const [change, setChange] = useState<EnrolmentChange>();
  const isErased = student.erasedAt !== null;
  const isActive = student.status === 'active';
  const canEdit = useCan('updateStudent') && !isErased;
  const canErase = useCan('eraseStudent') && !isErased && !isActive;
  const canReadHistory = useCan('listAuditEntries');

  return (
    <>
      {!!student.phone && (
        <IconButton icon={Phone} label={`Call ${student.name}`} onPress={() => callPhone(student.phone)} />
      )}
      {canEdit && (
        <IconButton icon={Pencil} label="Edit student" onPress={() => router.push(`/students/${student.id}/edit`)} />
      )}
      <ActionMenu
        title={student.name}
        actions={[
          canEdit &&
            isActive && {
              label: 'Transfer to another section',
              icon: ArrowLeftRight,
              onPress: () => setChange('transfer'),
            },
          canEdit &&
            isActive && { label: 'Mark as graduated', icon: GraduationCap, onPress: () => setChange('graduate') },
          canEdit && !isActive && { label: 'Readmit', icon: UserCheck, onPress: () => setChange('readmit') },
          canReadHistory && {
            label: 'History of changes',
            icon: History,
            onPress: () => router.push(`/audit?studentId=${student.id}`),
          },
          canEdit &&
            isActive && {
              label: 'Withdraw',
              icon: UserMinus,
              isDestructive: true,
              onPress: () => setChange('withdraw'),
            },
          canErase && {
            label: 'Erase personal details',
            icon: Eraser,
            isDestructive: true,
            onPress: () => router.push(`/privacy/erase/${student.id}`),
          },
        ]}
      />
      {change && (
        <EnrolmentSheet
          student={student}
          memberships={memberships}
          change={change}
          onClose={() => setChange(undefined)}
        />
      )}
    </>
  );
}
