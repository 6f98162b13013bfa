import type { FeeCollection } from '@/core/api/generated/endpoints';
import { buildRows, type Columns } from '@/core/csv/buildRows';

import { isReceiptVoid } from './feeRules';
import { feeModeLabels } from './wording';

const columns: Columns<FeeCollection> = {
  'Receipt no.': (receipt) => receipt.receiptNo,
  Date: (receipt) => receipt.date,
  Student: (receipt) => receipt.studentName,
  'Admission no.': (receipt) => receipt.admissionNo,
  Section: (receipt) => receipt.sectionLabel,
  'Academic year': (receipt) => receipt.academicYear,
  Mode: (receipt) => feeModeLabels[receipt.mode],
  Reference: (receipt) => receipt.reference,
  'Collected by': (receipt) => receipt.collectedByName,
  Amount: (receipt) => (isReceiptVoid(receipt) ? null : receipt.amount),
  'Void amount': (receipt) => (isReceiptVoid(receipt) ? receipt.amount : null),
  'Void reason': (receipt) => receipt.voidReason,
};

/** The day book's CSV rows, header first. The Amount column adds up to the day's total. */
export function buildDayBookRows(receipts: FeeCollection[]) {
  return buildRows(columns, receipts);
}
