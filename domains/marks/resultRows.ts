import type { ResultSummary, SectionResult } from '@/core/api/generated/endpoints';
import type { CsvCell } from '@/core/csv/encodeCsv';

/** In the order of a summary's `bandCounts`. */
export const bandLabels = ['Under 40', '40–59', '60–74', '75–89', '90+'];

function listSummaryCells({ markCount, percentage, highestPercentage, lowestPercentage, bandCounts }: ResultSummary) {
  return [markCount, percentage, highestPercentage, lowestPercentage, ...bandCounts];
}

/** The report as CSV rows: a header, then one row per section and subject. */
export function listResultRows(sections: SectionResult[], academicYear: string, examName: string): CsvCell[][] {
  return [
    [
      'Academic year',
      'Exam',
      'Section',
      'Subject',
      'Marks entered',
      'Average %',
      'Highest %',
      'Lowest %',
      ...bandLabels.map((label) => `Scored ${label}`),
    ],
    ...sections.flatMap(({ sectionLabel, subjects }) =>
      subjects.map(({ subject, summary }) => [
        academicYear,
        examName,
        sectionLabel,
        subject,
        ...listSummaryCells(summary),
      ]),
    ),
  ];
}
