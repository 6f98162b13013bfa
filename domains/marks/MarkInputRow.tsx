import { memo } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { InputRow } from '@/components/lists/InputRow';
import type { MarkSheetRow } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';

import { formatStoredMarks, type SheetChanges, type SheetValues } from './markSheet';

type Props = {
  control: Control<SheetValues, unknown, SheetChanges>;
  setFocus: (name: FieldPath<SheetValues>) => void;
  row: MarkSheetRow;
  /** A stored mark with another maximum shows its own. */
  usualMaximum: number;
  nextStudentId: string | undefined;
};

/** Memoized, so that a keystroke renders one row. */
export const MarkInputRow = memo(function MarkInputRow({ control, setFocus, row, usualMaximum, nextStudentId }: Props) {
  const { field, fieldState } = useController({ control, name: `edits.${row.studentId}` });
  const { ref: inputRef, value: edit, onChange } = field;
  const storedText = formatStoredMarks(row);
  const hasOwnMaximum = !edit && row.maxMarks !== null && row.maxMarks !== usualMaximum;
  const isOutdated = !!edit && edit.version !== row.version && edit.text !== storedText;
  return (
    <InputRow
      ref={inputRef}
      title={row.name}
      subtitle={
        isOutdated ? (
          <AppText variant="captionStrong" color="warning">
            {storedText ? `Someone else saved ${storedText}` : 'Someone else removed this mark'}
          </AppText>
        ) : (
          <AppText variant="mono" color="muted">
            {joinDetails(row.admissionNo, hasOwnMaximum && `out of ${row.maxMarks}`)}
          </AppText>
        )
      }
      error={fieldState.error?.message}
      inputWidth={88}
      placeholder="–"
      maxLength={8}
      value={edit?.text ?? storedText}
      onChangeText={(text) => onChange(text === storedText ? null : { text, version: edit?.version ?? row.version })}
      onNext={nextStudentId ? () => setFocus(`edits.${nextStudentId}`) : undefined}
    />
  );
});
