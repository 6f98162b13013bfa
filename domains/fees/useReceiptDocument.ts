import { useAction } from '@/components/feedback/useAction';
import type { FeeCollection } from '@/core/api/generated/endpoints';
import { useServices } from '@/core/device/ServicesContext';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';

import { buildReceiptHtml } from './receiptHtml';

/** The actions that share a receipt as a PDF and print it. */
export function useReceiptDocument() {
  const { documents } = useServices();
  const { institution } = useMe();
  const { formatMoney } = useFormat();
  const buildHtml = (receipt: FeeCollection) =>
    buildReceiptHtml(receipt, institution.name, formatMoney(receipt.amount));
  return {
    sharing: useAction((receipt: FeeCollection) => documents.sharePdf(receipt.receiptNo, buildHtml(receipt))),
    printing: useAction((receipt: FeeCollection) => documents.printHtml(buildHtml(receipt))),
  };
}
