import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import User from 'lucide-react-native/icons/user';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ProfileSkeleton } from '@/components/feedback/Skeleton';
import { useAction } from '@/components/feedback/useAction';
import { goBack, NavigationHeader } from '@/components/layout/Header';
import { PersonHeader } from '@/components/layout/PersonHeader';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import type { Student } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useResource } from '@/core/api/useResource';
import { useAppDispatch } from '@/core/store/hooks';

import { type Fact, FactRow } from './FactRow';

const STILL_ACTIVE_MESSAGE = 'Only a withdrawn or graduated student can be erased.';

const erasedData: Fact[] = [
  {
    icon: User,
    title: 'Personal details',
    text: 'Name, date of birth, gender, contact details, address and guardian.',
  },
  {
    icon: MessagesSquare,
    title: 'Enquiry and notes',
    text: 'Their enquiry, its follow-ups, payment references and written reasons.',
  },
  { icon: History, title: 'Traces elsewhere', text: 'The same details in the audit log and in notifications.' },
];

/** Why the student cannot be erased, if there is a reason. */
function findRestriction(student: Student) {
  if (student.erasedAt) return { title: 'Details erased', message: 'Only the admission number and totals remain.' };
  if (student.status === 'active') return { title: 'Still a student here', message: STILL_ACTIVE_MESSAGE };
  return undefined;
}

function useErasure() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  return useAction(
    async ({ id, name }: Student) => {
      const isConfirmed = await confirm({
        title: `Erase ${name}?`,
        message: 'This can’t be undone, and they can’t be readmitted with this record.',
        confirmLabel: 'Erase for good',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dispatch(sendMutation('eraseStudent', { id }));
      showToast({ message: 'Personal details erased' });
      goBack();
    },
    { student_active: STILL_ACTIVE_MESSAGE },
  );
}

export function EraseStudentScreen({ id }: { id: string }) {
  const resource = useResource('getStudent', { id });
  const erasure = useErasure();
  const student = resource.data;
  const restriction = student && findRestriction(student);

  return (
    <ScrollScreen
      header={<NavigationHeader title="Erase personal details" />}
      refreshes={resource}
      footer={
        student &&
        !restriction && (
          <Button
            variant="danger"
            icon={Eraser}
            label="Erase details"
            isBusy={erasure.isBusy}
            onPress={() => erasure.run(student)}
          />
        )
      }
    >
      <ResourceView resource={resource} subject="this student" skeleton={<ProfileSkeleton />}>
        {({ name, sectionLabel, admissionNo }) => (
          <>
            <PersonHeader name={name} subtitle={sectionLabel} code={admissionNo} />
            {restriction ? <EmptyState icon={Lock} {...restriction} /> : <ErasureScope />}
          </>
        )}
      </ResourceView>
    </ScrollScreen>
  );
}

function ErasureScope() {
  return (
    <>
      <SectionHeader title="Erased for good" />
      <ListGroup>
        {erasedData.map((fact) => (
          <FactRow key={fact.title} tone="danger" {...fact} />
        ))}
      </ListGroup>
      <SectionHeader title="Kept" />
      <ListGroup>
        <FactRow
          icon={ChartColumn}
          tone="success"
          title="Totals stay correct"
          text="Attendance, marks, receipts and any balance stay under the admission number, with no name."
        />
      </ListGroup>
    </>
  );
}
