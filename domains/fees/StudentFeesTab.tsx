import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';

import { Card } from '@/components/base/Card';
import { Column } from '@/components/base/Stack';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import type { FeeCollection, Student } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatShortDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';

import { BalanceCard } from './BalanceCard';
import { ReceiptAmount, ReceiptRow } from './ReceiptRow';
import { listOpenAccounts } from './feeRules';
import { useReceiptDocument } from './useReceiptDocument';
import { feeModeLabels } from './wording';

/** The latest year's balance, each earlier year that is not settled, and all receipts. */
export function StudentFeesTab({ student }: { student: Student }) {
  const fees = useResource('getStudentFees', { id: student.id });
  return (
    <Column>
      <ResourceView resource={fees} subject="fees" hideOfflineNotice>
        {({ accounts, items }) => (
          <>
            {listOpenAccounts(accounts).map((account) => (
              <BalanceCard key={account.academicYear} studentId={student.id} account={account} />
            ))}
            <SectionHeader title="Receipts" />
            <ReceiptList receipts={items} latestYear={accounts[0]?.academicYear} />
          </>
        )}
      </ResourceView>
    </Column>
  );
}

function ReceiptList({ receipts, latestYear }: { receipts: FeeCollection[]; latestYear: string | undefined }) {
  const today = useToday();
  const { formatMoney } = useFormat();
  const { sharing } = useReceiptDocument();
  if (receipts.length === 0) {
    return (
      <Card style={{ padding: 0 }}>
        <EmptyState
          compact
          icon={ReceiptText}
          title="No receipts yet"
          message="Each payment appears here with its receipt."
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {receipts.map((receipt) => (
        <ReceiptRow
          key={receipt.id}
          receipt={receipt}
          title={<ReceiptAmount receipt={receipt} text={formatMoney(receipt.amount)} />}
          detail={joinDetails(
            feeModeLabels[receipt.mode],
            formatShortDate(receipt.date, today),
            receipt.academicYear !== latestYear && `for ${receipt.academicYear}`,
          )}
          action={
            <IconButton plain icon={Share} label={`Share ${receipt.receiptNo}`} onPress={() => sharing.run(receipt)} />
          }
        />
      ))}
    </ListGroup>
  );
}
