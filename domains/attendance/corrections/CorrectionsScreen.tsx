import { router, useLocalSearchParams } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { z } from 'zod';

import { attendanceErrorMessages } from '../refusals';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAction } from '@/components/feedback/useAction';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { useToast } from '@/components/overlays/Toast';
import type { AttendanceCorrectionDecision } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { usePagedResource } from '@/core/api/usePagedResource';
import { createOptionalText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { useCan } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';

import { CorrectionCard } from './CorrectionCard';

const COMMENT_MAX_LENGTH = 500;
const declineSchema = z.object({ comment: createOptionalText(COMMENT_MAX_LENGTH) });

const views = [
  { value: 'pending', label: 'Pending' },
  { value: 'decided', label: 'Decided' },
];

function useDecideCorrection() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async (id: string, attendanceCorrectionDecision: AttendanceCorrectionDecision) => {
    const { status } = await dispatch(sendMutation('decideAttendanceCorrection', { id, attendanceCorrectionDecision }));
    showToast({ message: `Correction ${status}` });
  };
}

function DeclineSheet({ correctionId, onClose }: { correctionId: string; onClose: () => void }) {
  const decideCorrection = useDecideCorrection();
  const form = useAppForm({
    schema: declineSchema,
    defaultValues: { comment: '' },
    errorMessages: attendanceErrorMessages,
    onSubmit: ({ comment }) => decideCorrection(correctionId, { status: 'declined', comment }).then(onClose),
  });
  return (
    <FormSheet form={form} title="Decline this request?" submitLabel="Decline request" isDestructive onClose={onClose}>
      <TextField form={form} name="comment" label="Comment" kind="multiline" hint="Optional. The requester sees it." />
    </FormSheet>
  );
}

export function CorrectionsScreen() {
  const [view, setView] = useState(useLocalSearchParams().view === 'decided' ? 'decided' : 'pending');
  const [applyingId, setApplyingId] = useState<string>();
  const [decliningId, setDecliningId] = useState<string>();
  const corrections = usePagedResource('listAttendanceCorrections', { pending: view === 'pending' });
  const decideCorrection = useDecideCorrection();
  const application = useAction((id: string) => {
    setApplyingId(id);
    return decideCorrection(id, { status: 'applied' });
  }, attendanceErrorMessages);
  const emptyMessage = useCan('decideAttendanceCorrection')
    ? 'Faculty ask here to change the attendance of a past day.'
    : 'To change a past day, open the class, change the marks and tap Request correction.';

  return (
    <Screen
      header={<NavigationHeader title="Corrections" subtitle="Changes to past attendance" />}
      toolbar={<SegmentedControl options={views} value={view} onChange={setView} />}
    >
      <PagedList
        resource={corrections}
        subject="the requests"
        layout="cards"
        getKey={({ id }) => id}
        renderItem={(correction) => (
          <CorrectionCard
            correction={correction}
            isApplying={application.isBusy && applyingId === correction.id}
            onApply={() => application.run(correction.id)}
            onDecline={() => setDecliningId(correction.id)}
          />
        )}
        empty={
          <EmptyState
            icon={FilePen}
            title={`No ${view} requests`}
            message={emptyMessage}
            action={{ label: 'Open a class', onPress: () => router.push('/attendance/mark') }}
          />
        }
      />
      {decliningId && <DeclineSheet correctionId={decliningId} onClose={() => setDecliningId(undefined)} />}
    </Screen>
  );
}
