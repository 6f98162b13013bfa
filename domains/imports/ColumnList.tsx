import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import type { ImportColumn, ImportField, ImportReport } from '@/core/api/generated/endpoints';

import { assignColumn } from './importOptions';
import { fieldLabels } from './wording';

const dateFields: ImportField[] = ['dob', 'admissionDate', 'leftOn'];

function formatField({ field }: ImportColumn, dateOrder: string | null) {
  if (!dateOrder || !dateFields.includes(field)) return fieldLabels[field];
  return `${fieldLabels[field]} (${dateOrder === 'day_first' ? 'day' : 'month'}\u00a0first)`;
}

function getColumnTitle({ header }: ImportColumn, index: number) {
  return header || `Column ${index + 1}`;
}

type Props = { report: ImportReport; value: string; onChange: (value: string) => void };

/** How each column was matched. `value` is the `columns` option, which is ahead of `report` while that reloads. */
export function ColumnList({ report, value, onChange }: Props) {
  const columnFields = value ? (value.split(',') as ImportField[]) : report.columns.map((column) => column.field);
  const [edited, setEdited] = useState<{ column: ImportColumn; index: number }>();
  const hasLargeText = useHasLargeText();
  const fields: ImportField[] = ['ignored', ...report.fields];
  return (
    <>
      <SectionHeader title="Columns" detail="Tap one to change it" />
      <ListGroup>
        {report.columns.map(
          (column, index) =>
            !!(column.header || column.sampleValue) && (
              <ListRow
                key={index}
                title={getColumnTitle(column, index)}
                subtitle={column.sampleValue}
                trailing={
                  <AppText
                    variant="captionStrong"
                    color={column.field === 'ignored' ? 'muted' : 'primary'}
                    align={hasLargeText ? undefined : 'right'}
                    style={!hasLargeText && { maxWidth: '48%' }}
                  >
                    {formatField(column, report.dateOrder)}
                  </AppText>
                }
                onPress={() => setEdited({ column, index })}
              />
            ),
        )}
      </ListGroup>
      {edited && (
        <PickerSheet
          title={`What is in “${getColumnTitle(edited.column, edited.index)}”?`}
          options={fields.map((field) => ({ value: field, label: fieldLabels[field] }))}
          selectedValues={[edited.column.field]}
          onSelect={(field) => onChange(assignColumn(columnFields, edited.index, field).join(','))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
