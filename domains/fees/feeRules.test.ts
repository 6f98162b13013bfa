import { computePaidPercentage, listOpenAccounts } from './feeRules';

const latestAccount = { academicYear: '2026-27', fee: 500, balance: 0 };

test('the latest account is listed although it is settled', () => {
  expect(listOpenAccounts([latestAccount])).toEqual([latestAccount]);
});

test.each([
  ['a balance', { fee: 500, balance: 200 }, 2],
  ['a credit', { fee: 500, balance: -200 }, 2],
  ['no balance', { fee: 500, balance: 0 }, 1],
  ['payments and no fee', { fee: 0, balance: -200 }, 1],
])('an earlier account with %s (%j) leaves %i listed', (_description, earlierAccount, expectedCount) => {
  expect(listOpenAccounts([latestAccount, earlierAccount])).toHaveLength(expectedCount);
});

test('a fee that a concession waives counts as fully paid', () => {
  expect(computePaidPercentage({ paid: 0, netFee: 0 })).toBe(100);
});
