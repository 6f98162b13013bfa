import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/controls/IconButton';
import { useAction } from '@/components/feedback/useAction';
import { goBack } from '@/components/layout/Header';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import { type Section, useDeleteSectionMutation } from '@/core/api/generated/endpoints';
import { useCan } from '@/core/session/MeContext';

import { sectionErrorMessages } from './wording';

export function SectionMenu({ section: { id, label } }: { section: Section }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const canEdit = useCan('updateSection');
  const canListStudents = useCan('listStudents');
  const canEnterMarks = useCan('updateMarkSheet');
  const [deleteSection] = useDeleteSectionMutation();
  const openForSection = (pathname: string) => router.push({ pathname, params: { sectionId: id } });

  const deletion = useAction(async () => {
    const message = 'Its timetable and fees go with it. A section that has ever had students can’t be deleted.';
    if (!(await confirm({ title: `Delete ${label}?`, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteSection({ id }).unwrap();
    showToast({ message: `${label} was deleted` });
    goBack();
  }, sectionErrorMessages);

  return (
    <>
      {canEdit && <IconButton icon={Pencil} label="Edit section" onPress={() => router.push(`/sections/${id}/edit`)} />}
      <ActionMenu
        title={label}
        actions={[
          canListStudents && { label: 'Students', icon: GraduationCap, onPress: () => openForSection('/students') },
          canEnterMarks && { label: 'Enter marks', icon: NotebookPen, onPress: () => openForSection('/marks/entry') },
          { label: 'Period times', icon: Clock, onPress: () => router.push('/periods') },
          canEdit && { label: 'Delete section', icon: Trash, isDestructive: true, onPress: deletion.run },
        ]}
      />
    </>
  );
}
