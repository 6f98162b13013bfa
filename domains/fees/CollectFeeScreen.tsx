import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { Avatar } from '@/components/base/Avatar';
import { Notice } from '@/components/feedback/Notice';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { FormScreen } from '@/components/forms/FormScreen';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { type FeeAccount, type StudentFees, useCollectFeeMutation } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

import { AmountField, useParsedAmount } from './AmountField';
import { PaymentFields } from './PaymentFields';
import { findAccount } from './feeRules';
import { createPaymentSchema } from './feeSchemas';
import { feeErrorMessages } from './wording';

const TITLE = 'Collect fee';

/** `academicYear` is the year to pay for; the default is the student's latest. */
export function CollectFeeScreen({ studentId, academicYear }: { studentId: string; academicYear?: string }) {
  const fees = useResource('getStudentFees', { id: studentId });
  const accounts = fees.data?.accounts ?? [];
  const initialAccount = findAccount(accounts, academicYear) ?? accounts[0];
  if (fees.data && initialAccount)
    return <CollectFeeForm fees={fees.data} initialAccount={initialAccount} resource={fees} />;
  return <PendingScreen title={TITLE} resource={fees} subject="this student’s fees" />;
}

type FormProps = { fees: StudentFees; initialAccount: FeeAccount; resource: Resource<StudentFees> };

function CollectFeeForm({ fees, initialAccount, resource }: FormProps) {
  const today = useToday();
  const showCreatedToast = useCreatedToast();
  const { formatMoney, formatNumber } = useFormat();
  const [collectFee] = useCollectFeeMutation();
  const form = useAppForm({
    schema: createPaymentSchema(useMe().institution.numberLocale),
    defaultValues: { amount: '', academicYear: initialAccount.academicYear, mode: 'cash', date: today, reference: '' },
    draftKey: `fee:${fees.studentId}:${initialAccount.academicYear}`,
    errorMessages: feeErrorMessages,
    async onSubmit(values, id) {
      const newFeeCollection = { id, ...values };
      const receipt = await collectFee({ id: fees.studentId, newFeeCollection }).unwrap();
      showCreatedToast('Payment recorded', newFeeCollection, receipt);
      router.replace(`/fees/receipts/${receipt.id}`);
    },
  });
  const [amountText, academicYear] = useWatch({ control: form.control, name: ['amount', 'academicYear'] });
  const amount = useParsedAmount(amountText);
  const account = findAccount(fees.accounts, academicYear) ?? initialAccount;
  const otherDueAccounts = fees.accounts.filter((other) => other.academicYear !== academicYear && other.balance > 0);
  const fillBalance = () =>
    form.setValue('amount', formatNumber(account.balance), { shouldDirty: true, shouldValidate: true });

  return (
    <FormScreen form={form} title={TITLE} submitLabel={amount ? `Collect ${formatMoney(amount)}` : TITLE}>
      <OfflineNotice resource={resource} />
      <ListGroup>
        <ListRow
          title={fees.studentName}
          subtitle={
            <AppText variant="mono" color="muted">
              {fees.admissionNo}
            </AppText>
          }
          leading={<Avatar name={fees.studentName} />}
        />
      </ListGroup>
      <AmountField form={form} name="amount" label="Amount" />
      <BalanceNotice account={account} amount={amount ?? 0} onPayInFull={fillBalance} />
      {otherDueAccounts.map((other) => (
        <Notice
          key={other.academicYear}
          message={`${formatMoney(other.balance)} is also due for ${other.academicYear}`}
        />
      ))}
      <PaymentFields form={form} accounts={fees.accounts} />
    </FormScreen>
  );
}

type BalanceNoticeProps = { account: FeeAccount; amount: number; onPayInFull: () => void };

function BalanceNotice({ account: { academicYear, fee, balance }, amount, onPayInFull }: BalanceNoticeProps) {
  const { formatMoney } = useFormat();
  if (fee === 0) return <Notice message={`No fee is set for ${academicYear}. You can still record a payment.`} />;
  if (balance <= 0)
    return <Notice tone="warning" message={`Nothing is due for ${academicYear}. A payment becomes a credit.`} />;
  const dueText = `${formatMoney(balance)} is due for ${academicYear}`;
  if (amount > balance) return <Notice tone="warning" message={`Only ${dueText}. The rest becomes a credit.`} />;
  return <Notice tone="primary" message={dueText} action={{ label: 'Pay in full', onPress: onPayInFull }} />;
}
