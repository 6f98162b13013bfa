import { describeNextFollowUp, parseEnquiryFilter } from './enquiryRules';
import { followUpSchema } from './enquirySchemas';

test.each([
  ['2026-06-09', 'Overdue since 9 Jun', 'danger'],
  ['2026-06-10', 'Follow up today', 'warning'],
  ['2026-06-11', 'Follow up tomorrow', 'neutral'],
  ['2027-01-04', 'Follow up on 4 Jan 2027', 'neutral'],
])('on 10 June, a follow-up for %s reads "%s"', (date, text, tone) => {
  expect(describeNextFollowUp(date, '2026-06-10')).toEqual({ text, tone });
});

test('an unknown filter in a link shows all enquiries', () => {
  expect(parseEnquiryFilter('archived')).toBe('all');
});

test('a next date before the follow-up is refused under its field', () => {
  const result = followUpSchema.safeParse({ outcome: 'Called', date: '2026-06-10', nextDate: '2026-06-09' });

  expect(result.error.issues.map((issue) => issue.path)).toEqual([['nextDate']]);
});
