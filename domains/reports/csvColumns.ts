import type {
  AttentionRow,
  CollectionPeriod,
  CollectionReportRow,
  CourseAdmissions,
  EnquiryGroup,
  EnquiryReportRow,
  EnrolmentGroup,
  ModeCollections,
  OutstandingBalance,
  ReportStudent,
} from '@/core/api/generated/endpoints';
import type { Columns } from '@/core/csv/buildRows';
import { enquirySourceLabels, enquiryStatusLabels } from '@/domains/enquiries/wording';
import { feeModeLabels } from '@/domains/fees/wording';

import { dimensionLabels, getGroupLabel } from './enquiryGroups';

export const studentColumns: Columns<{ name: string; admissionNo: string }> = {
  Student: (row) => row.name,
  'Admission no': (row) => row.admissionNo,
};

export const contactColumns: Columns<{ sectionLabel: string; contactPhone: string }> = {
  Section: (row) => row.sectionLabel,
  Phone: (row) => row.contactPhone,
};

export const receiptColumns: Columns<CollectionReportRow> = {
  'Receipt no': (row) => row.receiptNo,
  Date: (row) => row.date,
  ...studentColumns,
  Amount: (row) => row.amount,
  Mode: (row) => feeModeLabels[row.mode],
  Reference: (row) => row.reference,
  'Collected by': (row) => row.collectedByName,
};

const collectedColumns: Columns<{ receiptCount: number; amount: number }> = {
  Receipts: (row) => row.receiptCount,
  Amount: (row) => row.amount,
};

export const collectionPeriodColumns: Columns<CollectionPeriod> = { Date: (row) => row.date, ...collectedColumns };

export const modeColumns: Columns<ModeCollections> = { Mode: (row) => feeModeLabels[row.mode], ...collectedColumns };

export const balanceColumns: Columns<OutstandingBalance> = {
  ...studentColumns,
  ...contactColumns,
  'Balance due': (row) => row.balance,
};

export const attentionColumns: Columns<AttentionRow> = {
  ...balanceColumns,
  'Attendance %': (row) => row.percentage,
  'Below target': (row) => (row.isBelowTarget ? 'Yes' : 'No'),
};

export const enquiryColumns: Columns<EnquiryReportRow> = {
  Date: (row) => row.createdOn,
  Name: (row) => row.name,
  Phone: (row) => row.phone,
  Course: (row) => row.course,
  Source: (row) => enquirySourceLabels[row.source],
  Status: (row) => enquiryStatusLabels[row.status],
  'Recorded by': (row) => row.staffName,
  'Days to convert': (row) => row.daysToConvert,
  'Reason lost': (row) => row.lostReason,
};

export const enquiryGroupColumns: Columns<EnquiryGroup> = {
  Breakdown: (row) => dimensionLabels[row.dimension],
  Group: getGroupLabel,
  Enquiries: (row) => row.count,
  Converted: (row) => row.convertedCount,
  'Conversion %': (row) => row.conversionRate,
};

export const reportStudentColumns: Columns<ReportStudent> = {
  ...studentColumns,
  'Admission date': (row) => row.admissionDate,
  Department: (row) => row.departmentName,
  Course: (row) => row.course,
  Year: (row) => row.year,
  Section: (row) => row.sectionLabel,
};

export const courseColumns: Columns<CourseAdmissions> = { Course: (row) => row.course, Admissions: (row) => row.count };

export const enrolmentColumns: Columns<EnrolmentGroup> = {
  Department: (row) => row.departmentName,
  Year: (row) => row.year,
  Students: (row) => row.count,
};
