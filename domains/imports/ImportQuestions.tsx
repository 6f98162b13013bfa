import { Card } from '@/components/base/Card';
import { listOptions } from '@/components/controls/options';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import type { ImportReport } from '@/core/api/generated/endpoints';
import { roleLabels } from '@/core/format/text';
import type { AppForm } from '@/core/forms/useAppForm';
import { SectionField } from '@/domains/sections/SectionField';
import { spacing } from '@/tokens/layout';

import { type ImportOptions, needsFallback } from './importOptions';
import { fieldLabels } from './wording';

const dateOrderOptions = listOptions({ day_first: 'Day first', month_first: 'Month first' });

type Props = { form: AppForm<ImportOptions, ImportOptions>; options: ImportOptions; report: ImportReport };

/** What the file leaves open. An answered question stays, so that its answer can be changed. */
export function ImportQuestions({ form, options, report }: Props) {
  const questions = [
    report.sheets.length > 1 && (
      <SelectField
        key="sheet"
        form={form}
        name="sheet"
        label="Sheet"
        hint="One sheet is imported at a time."
        placeholder={report.sheet}
        options={report.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
      />
    ),
    report.ambiguousDate !== null && (
      <ChoiceField
        key="dateOrder"
        form={form}
        name="dateOrder"
        label="How are dates written?"
        hint={`The file doesn’t show whether “${report.ambiguousDate}” starts with the day or the month.`}
        options={dateOrderOptions}
      />
    ),
    (options.sectionId !== '' || needsFallback(report, 'section')) && (
      <SectionField key="sectionId" form={form} name="sectionId" label="Section for rows without one" />
    ),
    (options.admissionDate !== '' || needsFallback(report, 'admissionDate')) && (
      <DateField key="admissionDate" form={form} name="admissionDate" label="Admission date for rows without one" />
    ),
    (options.role !== '' || needsFallback(report, 'role')) && (
      <ChoiceField
        key="role"
        form={form}
        name="role"
        label="Role for rows without one"
        options={listOptions(roleLabels)}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {report.missingFields
        .filter((field) => field === 'name' || field === 'email')
        .map((field) => (
          <Notice
            key={field}
            tone="warning"
            message={`No column is matched to ${fieldLabels[field]}. Tap the column below that holds it.`}
          />
        ))}
      {questions.length > 0 && <Card style={{ gap: spacing.card }}>{questions}</Card>}
    </>
  );
}
