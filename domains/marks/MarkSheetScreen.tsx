import { useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Stack';
import { EmptyState } from '@/components/feedback/EmptyState';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { goBack, NavigationHeader } from '@/components/layout/Header';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { ScrollScreen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ProgressBar } from '@/components/meters/ProgressBar';
import { useToast } from '@/components/overlays/Toast';
import { type ErrorMessages, isApiError } from '@/core/api/errors';
import { type MarkSheet, type MarkSheetRow, useUpdateMarkSheetMutation } from '@/core/api/generated/endpoints';
import { fetchQuery } from '@/core/api/requests';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch } from '@/core/store/hooks';

import { MarkInputRow } from './MarkInputRow';
import {
  createSheetDraftKey,
  createSheetSchema,
  createSheetValues,
  findUsualMaximum,
  formatStoredMarks,
  type SheetChanges,
  type SheetSelection,
  type SheetValues,
} from './markSheet';

const errorMessages: ErrorMessages = {
  marks_changed:
    'Someone else changed some of these marks. Their marks are shown in the list. Save again to replace them.',
  student_not_in_sheet: 'A student has just left this section. Save again to keep the other marks.',
};

export function MarkSheetScreen() {
  const { sectionId, academicYear, term, exam, subject } = useLocalSearchParams<SheetSelection>();
  const selection = { sectionId, academicYear, term, exam, subject };
  const sheet = useResource('getMarkSheet', { id: sectionId, academicYear, term, exam, subject });
  if (!sheet.data)
    return <PendingScreen title={subject} resource={sheet} subject="the class list" skeleton={<ListSkeleton />} />;
  if (sheet.data.items.length > 0) return <MarkSheetForm selection={selection} sheet={sheet} rows={sheet.data.items} />;
  return (
    <ScrollScreen header={<NavigationHeader title={subject} />} refreshes={sheet}>
      <EmptyState
        icon={GraduationCap}
        title="No students here"
        message={`This section has no students in ${academicYear}.`}
        action={{ label: 'Choose another section', onPress: goBack }}
      />
    </ScrollScreen>
  );
}

type Props = { selection: SheetSelection; sheet: Resource<MarkSheet>; rows: MarkSheetRow[] };

function MarkSheetForm({ selection, sheet, rows }: Props) {
  const { sectionId: id, ...labels } = selection;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const section = useResource('getSection', { id }).data;
  const [updateMarkSheet] = useUpdateMarkSheetMutation();
  // The stored marks that the last refusal showed. The next save replaces them knowingly.
  const [reviewedRows, setReviewedRows] = useState<MarkSheetRow[]>([]);
  const form = useAppForm({
    schema: createSheetSchema(rows),
    defaultValues: createSheetValues(rows),
    draftKey: createSheetDraftKey(selection),
    errorMessages,
    async onSubmit({ maxMarks, entries }) {
      const reviewedEntries = entries.map((entry) => ({
        ...entry,
        version: reviewedRows.find((row) => row.studentId === entry.studentId)?.version ?? entry.version,
      }));
      try {
        await updateMarkSheet({ id, markSheetEdit: { ...labels, maxMarks, entries: reviewedEntries } }).unwrap();
      } catch (error) {
        if (isApiError(error) && error.code === 'marks_changed')
          setReviewedRows((await dispatch(fetchQuery('getMarkSheet', { id, ...labels }))).items);
        throw error;
      }
      showToast({ message: `${labels.subject} marks saved` });
      goBack();
    },
  });
  const usualMaximum = findUsualMaximum(rows);
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <FormScreen
      form={hasErrors ? { ...form, submitError: 'Nothing is saved yet. Correct the marks in red.' } : form}
      title={labels.subject}
      subtitle={joinDetails(section?.label, labels.exam, labels.term)}
      submitLabel="Save marks"
      toolbar={<SheetProgress control={form.control} rows={rows} />}
    >
      <OfflineNotice resource={sheet} />
      <TextField
        form={form}
        name="maxMarks"
        label="Out of"
        kind="decimal"
        hint="A blank below means no mark, not 0."
        selectTextOnFocus
        next={rows[0] && `edits.${rows[0].studentId}`}
      />
      <ListGroup>
        {rows.map((row, index) => (
          <MarkInputRow
            key={row.studentId}
            control={form.control}
            setFocus={form.setFocus}
            row={row}
            usualMaximum={usualMaximum}
            nextStudentId={rows[index + 1]?.studentId}
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}

function SheetProgress({
  control,
  rows,
}: {
  control: Control<SheetValues, unknown, SheetChanges>;
  rows: MarkSheetRow[];
}) {
  const edits = useWatch({ control, name: 'edits' });
  const enteredCount = rows.filter(
    (row) => (edits[row.studentId]?.text.trim() ?? formatStoredMarks(row)) !== '',
  ).length;
  return (
    <Row>
      <Column grow>
        <ProgressBar percentage={(100 * enteredCount) / rows.length} />
      </Column>
      <AppText variant="captionStrong" color="muted">{`${enteredCount} of ${rows.length} entered`}</AppText>
    </Row>
  );
}
