import { useLocalSearchParams } from 'expo-router';

import { ReceiptScreen } from '@/domains/fees/ReceiptScreen';

export default function ReceiptRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReceiptScreen receiptId={id} />;
}
