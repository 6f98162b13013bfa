import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { ChangeList } from '../ChangeList';
import { discardMarks, type OpenClass, selectMarks } from '../drafts';
import { listChanges } from '../marks';
import { attendanceErrorMessages } from '../refusals';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import type { AttendanceCorrection, AttendanceSession } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';

const REASON_MAX_LENGTH = 500;
const correctionSchema = z.object({ reason: createRequiredText('Say why the marks should change', REASON_MAX_LENGTH) });

function flattenRequest({ id, reason, changes }: Pick<AttendanceCorrection, 'id' | 'reason' | 'changes'>) {
  return { id, reason, marks: changes.map(({ studentId, after }) => `${studentId}:${after}`) };
}

type Props = { openClass: OpenClass; saved: AttendanceSession; onClose: () => void };

export function CorrectionSheet({ openClass, saved, onClose }: Props) {
  const dispatch = useAppDispatch();
  const showCreatedToast = useCreatedToast();
  const marks = useAppSelector((state) => selectMarks(state, openClass), shallowEqual);
  const changes = listChanges(saved, marks, openClass.students);
  const form = useAppForm({
    schema: correctionSchema,
    defaultValues: { reason: '' },
    errorMessages: attendanceErrorMessages,
    async onSubmit({ reason }, id) {
      const entries = changes.map(({ studentId, after }) => ({ studentId, status: after }));
      const stored = await dispatch(
        sendMutation('createAttendanceCorrection', { id: saved.id, newAttendanceCorrection: { id, reason, entries } }),
      );
      onClose();
      showCreatedToast('Correction request sent', flattenRequest({ id, reason, changes }), flattenRequest(stored));
      await dispatch(discardMarks(openClass.slotKey));
    },
  });
  return (
    <FormSheet form={form} title="Request a correction" submitLabel="Send request" onClose={onClose}>
      <ChangeList changes={changes} />
      <TextField form={form} name="reason" label="Reason" kind="multiline" placeholder="What the Admin should know" />
    </FormSheet>
  );
}
