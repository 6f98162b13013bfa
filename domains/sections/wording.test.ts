import { describeError } from '@/core/api/errors';

import { departmentErrorMessages } from './wording';

test.each([
  [{ sectionCount: 3, staffCount: 1 }, '3 sections and 1 staff member'],
  [{ sectionCount: 0, staffCount: 2 }, '2 staff members'],
])('a department in use by %j names "%s"', (members, expected) => {
  const error = { status: 409, code: 'department_in_use', fields: {}, members };

  expect(describeError(error, departmentErrorMessages)).toContain(`while it has ${expected}.`);
});
