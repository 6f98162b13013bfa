import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useToast } from '@/components/overlays/Toast';
import {
  type SectionMembership,
  type Student,
  useChangeStudentStatusMutation,
  useTransferStudentMutation,
} from '@/core/api/generated/endpoints';
import { createRequiredText, noteSchema } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';
import { SectionField } from '@/domains/sections/SectionField';

import { getEffectiveDateLimits, getLeavingDateLimits } from './rules';
import { studentErrorMessages } from './wording';

const LEAVING_EFFECT = 'They are off class rosters from this date. Attendance, marks and fees stay on record.';

const changes = {
  transfer: {
    status: undefined,
    verb: 'Transfer',
    outcome: 'Transferred',
    effect: 'Attendance that is already marked stays with the earlier section.',
  },
  withdraw: { status: 'withdrawn', verb: 'Withdraw', outcome: 'Withdrawn', effect: LEAVING_EFFECT },
  graduate: { status: 'graduated', verb: 'Graduate', outcome: 'Graduated', effect: LEAVING_EFFECT },
  readmit: {
    status: 'active',
    verb: 'Readmit',
    outcome: 'Readmitted',
    effect: 'They return to class rosters with the same admission number.',
  },
} as const;

export type EnrolmentChange = keyof typeof changes;

const schema = z.object({
  sectionId: createRequiredText('Choose a section'),
  date: createRequiredText('Choose a date'),
  reason: noteSchema,
});

type Props = { student: Student; memberships: SectionMembership[]; change: EnrolmentChange; onClose: () => void };

/** A dated transfer, withdrawal, graduation or readmission. */
export function EnrolmentSheet({ student, memberships, change, onClose }: Props) {
  const showToast = useToast();
  const [transferStudent] = useTransferStudentMutation();
  const [changeStatus] = useChangeStudentStatusMutation();
  const { status, verb, outcome, effect } = changes[change];
  const today = useToday();
  const isLeaving = change === 'withdraw' || change === 'graduate';
  const dateLimits = isLeaving ? getLeavingDateLimits(memberships, today) : getEffectiveDateLimits(memberships, today);
  const defaultDate = dateLimits.minimum > today ? dateLimits.minimum : today;
  const { id } = student;
  const form = useAppForm({
    schema,
    defaultValues: { sectionId: change === 'transfer' ? '' : student.sectionId, date: defaultDate, reason: '' },
    draftKey: `student:${id}:${change}`,
    errorMessages: studentErrorMessages,
    errorFields: { already_in_section: 'sectionId' },
    async onSubmit({ sectionId, date, reason }) {
      if (status) await changeStatus({ id, studentStatusChange: { status, sectionId, date, reason } }).unwrap();
      else await transferStudent({ id, studentTransfer: { sectionId, date } }).unwrap();
      showToast({ message: `${outcome}: ${student.name}` });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={`${verb} ${student.name}`}
      submitLabel={verb}
      isDestructive={change === 'withdraw'}
      onClose={onClose}
    >
      <AppText color="muted">{effect}</AppText>
      {change === 'transfer' && (
        <SectionField form={form} name="sectionId" label="New section" excludedId={student.sectionId} />
      )}
      {change === 'readmit' && <SectionField form={form} name="sectionId" label="Section" />}
      <DateField form={form} name="date" label="From" {...dateLimits} />
      {change === 'withdraw' && <TextField form={form} name="reason" label="Reason (optional)" />}
    </FormSheet>
  );
}
