import { assignColumn, needsFallback } from './importOptions';

test('assigning a field takes it from the column that had it', () => {
  expect(assignColumn(['name', 'dob', 'ignored'], 2, 'name')).toEqual(['ignored', 'dob', 'name']);
});

test.each([
  ['value_required', true],
  ['unknown_section', false],
])('a row with %s needs a fallback section: %s', (code, expected) => {
  expect(needsFallback({ missingFields: [], errors: [{ field: 'section', code }] }, 'section')).toBe(expected);
});
