import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { FeeCollection } from '@/core/api/generated/endpoints';

import { feeModeIcons } from './labels';

type Props = {
  receipt: FeeCollection;
  title: string;
  /** Follows the receipt number. */
  detail: string;
  /** A void receipt shows its reason and a badge in place of `detail`, `trailing` and `action`. */
  trailing?: ReactNode;
  action?: ReactNode;
};

export function ReceiptRow({ receipt, title, detail, trailing, action }: Props) {
  const isVoid = receipt.voidedAt !== null;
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
      trailing={isVoid ? <Badge label="Void" /> : trailing}
      action={!isVoid && action}
      onPress={() => router.push(`/fees/receipts/${receipt.id}`)}
    />
  );
}
