import type { FeeAccount, FeeCollection } from '@/core/api/generated/endpoints';

export function isReceiptVoid({ voidedAt }: Pick<FeeCollection, 'voidedAt'>) {
  return voidedAt !== null;
}

export function findAccount(accounts: FeeAccount[], academicYear: string | undefined) {
  return accounts.find((account) => account.academicYear === academicYear);
}

/** `accounts` are latest first. Returns the latest one, and each earlier one that has a fee and is not settled. */
export function listOpenAccounts(accounts: FeeAccount[]) {
  return accounts.filter((account, index) => index === 0 || (account.fee > 0 && account.balance !== 0));
}

export function computePaidPercentage({ paid, netFee }: Pick<FeeAccount, 'paid' | 'netFee'>) {
  return netFee > 0 ? (paid / netFee) * 100 : 100;
}
