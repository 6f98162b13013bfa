import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Stack';
import { ListRow } from '@/components/lists/ListRow';
import type { FeeCollection } from '@/core/api/generated/endpoints';

import { isReceiptVoid } from './feeRules';
import { feeModeIcons } from './wording';

type Props = {
  receipt: FeeCollection;
  title: ReactNode;
  /** Follows the receipt number. */
  detail: string;
  trailing?: ReactNode;
  /** A void receipt shows a badge in place of it, and its reason in place of `detail`. */
  action?: ReactNode;
};

/** Strikes `text` through when the receipt is void. */
export function ReceiptAmount({ receipt, text }: { receipt: FeeCollection; text: string }) {
  const isVoid = isReceiptVoid(receipt);
  return (
    <AppText
      variant="bodyStrong"
      color={isVoid ? 'muted' : 'text'}
      style={isVoid && { textDecorationLine: 'line-through' }}
    >
      {text}
    </AppText>
  );
}

export function ReceiptRow({ receipt, title, detail, trailing, action }: Props) {
  const isVoid = isReceiptVoid(receipt);
  return (
    <ListRow
      title={title}
      subtitle={
        <>
          <AppText variant="mono" color="muted">
            {receipt.receiptNo}
          </AppText>
          {` · ${isVoid ? receipt.voidReason : detail}`}
        </>
      }
      leading={<IconTile icon={isVoid ? Ban : feeModeIcons[receipt.mode]} tone={isVoid ? 'neutral' : 'success'} />}
      trailing={
        isVoid ? (
          <Column gap="xs" style={{ alignItems: 'flex-end' }}>
            {trailing}
            <Badge label="Void" />
          </Column>
        ) : (
          trailing
        )
      }
      action={!isVoid && action}
      onPress={() => router.push(`/fees/receipts/${receipt.id}`)}
    />
  );
}
