import type { ResultsReport, ResultSummary, SectionResult } from '@/core/api/generated/endpoints';
import type { CsvCell } from '@/core/csv/encodeCsv';

/** In the order of a summary's `bandCounts`. */
export const bandLabels = ['Under 40', '40–59', '60–74', '75–89', '90+'];

function listSummaryCells({ markCount, percentage, highestPercentage, lowestPercentage, bandCounts }: ResultSummary) {
  return [markCount, percentage, highestPercentage, lowestPercentage, ...bandCounts];
}

/** The report as CSV rows: a header, then one row per section and subject. */
export function listResultRows({ academicYear, items }: ResultsReport, examName: string): CsvCell[][] {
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
    ...items.flatMap(({ sectionLabel, subjects }) =>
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

/** The `count` subjects with the lowest percentage across all sections. */
export function listWeakestSubjects(sections: SectionResult[], count: number) {
  return sections
    .flatMap((section) => section.subjects.map((result) => ({ ...result, section })))
    .sort((first, second) => (first.summary.percentage ?? 0) - (second.summary.percentage ?? 0))
    .slice(0, count);
}
