import type { CsvTable } from '@/components/feedback/useCsvExport';
import type { StaffReportRow } from '@/core/api/generated/endpoints';
import type { DateRange } from '@/core/format/dates';
import { roleLabels } from '@/core/format/text';

import { sumHours } from './worksheetRules';

export const sortLabels = {
  name: 'Name',
  hours: 'Most hours',
  overdueTaskCount: 'Most overdue',
  leaveDays: 'Most leave',
};

export type SortKey = keyof typeof sortLabels;

/** `rows` arrive sorted by name, which also breaks ties. */
export function sortRows(rows: StaffReportRow[], key: SortKey) {
  return key === 'name' ? rows : [...rows].sort((first, second) => second[key] - first[key]);
}

export function sumRows(rows: StaffReportRow[]) {
  const sumColumn = (key: 'worksheetCount' | 'doneTaskCount' | 'overdueTaskCount' | 'leaveDays') =>
    rows.reduce((total, row) => total + row[key], 0);
  return {
    hours: sumHours(rows),
    worksheetCount: sumColumn('worksheetCount'),
    doneTaskCount: sumColumn('doneTaskCount'),
    overdueTaskCount: sumColumn('overdueTaskCount'),
    leaveDays: sumColumn('leaveDays'),
  };
}

export function buildStaffTable(rows: StaffReportRow[], { from, to }: DateRange): CsvTable {
  return {
    name: `staff-report-${from}-to-${to}`,
    rows: [
      ['Name', 'Role', 'Department', 'Worksheets', 'Hours', 'Tasks done', 'Tasks overdue', 'Leave days'],
      ...rows.map((row) => [
        row.staffName,
        roleLabels[row.role],
        row.departmentName,
        row.worksheetCount,
        row.hours,
        row.doneTaskCount,
        row.overdueTaskCount,
        row.leaveDays,
      ]),
    ],
  };
}
