import { describeChange, describeIdentifier } from './describeEntry';

const formatMoney = (amount: number) => `₹${amount}`;

test.each([
  ['guardianPhone', 'Guardian phone'],
  ['section_fee.updated', 'Section fee updated'],
  ['dob', 'Date of birth'],
  ['Monday P1', 'Monday P1'],
])('%s reads as %s', (identifier, expected) => {
  expect(describeIdentifier(identifier)).toBe(expected);
});

test.each([
  ['amount', '1500.5', '₹1500.5'],
  ['status', 'in_progress', 'In progress'],
  ['dob', '2008-03-14', '14 Mar 2008'],
  ['progress', '40', '40%'],
  ['notes', 'call_back', 'call_back'],
  ['notes', '2026-99-99', '2026-99-99'],
])('the %s value %s reads as %s', (field, after, expected) => {
  expect(describeChange({ field, before: '', after }, formatMoney).after).toBe(expected);
});
