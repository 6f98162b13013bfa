import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { AuditChange, AuditEntry } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';

const wordingByIdentifier: Record<string, string> = {
  dob: 'Date of birth',
  admissionNo: 'Admission number',
  receiptNo: 'Receipt number',
  maxMarks: 'Out of',
  createdByName: 'Added by',
  createdOn: 'Added on',
  numberLocale: 'Number format',
  nextFollowUp: 'Next follow-up',
  hr: 'HR',
  walk_in: 'Walk-in',
  true: 'Yes',
  false: 'No',
  'follow_up.added': 'Follow-up added',
  'receipt.created': 'Fee collected',
  'two_step.turned_on': 'Two-step sign-in turned on',
  'two_step.turned_off': 'Two-step sign-in turned off',
  'two_step.reset': 'Two-step sign-in reset',
  'two_step.required': 'Two-step sign-in required',
  'two_step.made_optional': 'Two-step sign-in made optional',
  'staff.signed_out': 'Signed out everywhere',
  'institution.signed_out': 'Everyone else signed out',
  'institution.exported': 'Data exported',
};

const moneyFields = ['amount', 'fee', 'concession', 'paid', 'balance'];
const enumFields = [
  'status',
  'role',
  'mode',
  'source',
  'type',
  'priority',
  'gender',
  'active',
  'halfDay',
  'invitationPending',
];
const percentageFields = ['progress', 'attendanceTarget'];

/** "Guardian phone" for guardianPhone, "Section fee updated" for section_fee.updated. */
export function describeIdentifier(identifier: string) {
  // A label that the server wrote for people, such as "Monday P1", is kept.
  if (!/^[a-z][\w.]*$/.test(identifier)) return identifier;
  const words = identifier.replace(/[._]|(?=[A-Z])/g, ' ').toLowerCase();
  return wordingByIdentifier[identifier] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** The record, with its student where the label does not already name them. */
export function describeRecord({ recordLabel, studentName }: AuditEntry) {
  return joinDetails(studentName !== null && !recordLabel.includes(studentName) && studentName, recordLabel);
}

export function describeChange(
  { field, before, after }: AuditChange,
  formatMoney: (amount: number) => string,
): AuditChange {
  function describeValue(value: string) {
    if (value === '') return value;
    if (moneyFields.includes(field)) return formatMoney(Number(value));
    if (enumFields.includes(field)) return describeIdentifier(value);
    if (percentageFields.includes(field)) return `${value}%`;
    return isCalendarDate(value) ? formatDate(value) : value;
  }
  return { field: describeIdentifier(field), before: describeValue(before), after: describeValue(after) };
}

/** Free text can look like a date without being one. */
function isCalendarDate(text: string) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}
