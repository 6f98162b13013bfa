import Trash from 'lucide-react-native/icons/trash';

import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/useAction';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useToast } from '@/components/overlays/Toast';
import {
  type MarkRecord,
  type Student,
  useCreateMarkMutation,
  useDeleteMarkMutation,
  useUpdateMarkMutation,
} from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';

import { ExamLabelFields } from './ExamLabelFields';
import { markSchema } from './markRules';

const errorMessages = {
  mark_exists: 'They already have a mark for this subject in this exam',
  student_not_in_year: 'They weren’t enrolled in this academic year.',
};

type Props = {
  student: Student;
  /** The mark to edit, or undefined to add one. */
  mark?: MarkRecord;
  /** Prefills a new mark's year, term, exam and maximum. */
  template?: MarkRecord;
  onClose: () => void;
};

export function MarkFormSheet({ student, mark, template = mark, onClose }: Props) {
  const showToast = useToast();
  const showCreatedToast = useCreatedToast();
  const currentYear = useMe().institution.academicYear;
  const [createMark] = useCreateMarkMutation();
  const [updateMark] = useUpdateMarkMutation();
  const [deleteMark] = useDeleteMarkMutation();
  const form = useAppForm({
    schema: markSchema,
    defaultValues: {
      academicYear: template?.academicYear ?? currentYear,
      term: template?.term ?? '',
      exam: template?.exam ?? '',
      subject: mark?.subject ?? '',
      marks: String(mark?.marks ?? ''),
      maxMarks: String(template?.maxMarks ?? 100),
      version: mark?.version,
    },
    draftKey: mark ? `mark.${mark.id}` : `mark.new.${student.id}`,
    errorMessages,
    errorFields: { mark_exists: 'subject', student_not_in_year: 'term' },
    async onSubmit({ academicYear, version, ...fields }, id) {
      if (mark) {
        await updateMark({ id: mark.id, markEdit: { ...fields, version } }).unwrap();
        showToast({ message: 'Mark saved' });
      } else {
        const newMark = { ...fields, academicYear, id };
        showCreatedToast('Mark saved', newMark, await createMark({ id: student.id, newMark }).unwrap());
      }
      onClose();
    },
  });

  const restoration = useAction(({ academicYear, term, exam, subject, marks, maxMarks, id }: MarkRecord) =>
    createMark({ id: student.id, newMark: { academicYear, term, exam, subject, marks, maxMarks, id } }).unwrap(),
  );
  const removal = useAction(async (removed: MarkRecord) => {
    form.discardChanges();
    onClose();
    await deleteMark({ id: removed.id }).unwrap();
    showToast({
      message: `${removed.subject} mark removed`,
      action: { label: 'Undo', onPress: () => restoration.run(removed) },
    });
  });

  return (
    <FormSheet form={form} title={mark ? 'Edit mark' : 'Add mark'} submitLabel="Save mark" onClose={onClose}>
      <Row align="flex-start">
        <Column grow>
          <TextField form={form} name="marks" label="Marks" kind="decimal" next="maxMarks" selectTextOnFocus />
        </Column>
        <Column grow>
          <TextField form={form} name="maxMarks" label="Out of" kind="decimal" selectTextOnFocus />
        </Column>
      </Row>
      <ExamLabelFields form={form} sectionId={mark?.sectionId ?? student.sectionId} isYearFixed={mark !== undefined} />
      {mark && <Button compact variant="danger" icon={Trash} label="Remove mark" onPress={() => removal.run(mark)} />}
    </FormSheet>
  );
}
