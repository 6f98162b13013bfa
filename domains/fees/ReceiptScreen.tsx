import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import type { FeeCollection } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useCan } from '@/core/session/MeContext';
import { spacing } from '@/tokens/layout';

import { EditReceiptSheet } from './EditReceiptSheet';
import { VoidReceiptSheet } from './VoidReceiptSheet';
import { isReceiptVoid } from './feeRules';
import { listReceiptDetails } from './receiptHtml';
import { useReceiptDocument } from './useReceiptDocument';

export function ReceiptScreen({ receiptId }: { receiptId: string }) {
  const resource = useResource('getFeeCollection', { id: receiptId });
  const receipt = resource.data;
  return (
    <ScrollScreen
      header={<NavigationHeader title="Receipt" actions={receipt && <ReceiptMenu receipt={receipt} />} />}
      footer={receipt && <DocumentButtons receipt={receipt} />}
      refreshes={resource}
    >
      <ResourceView resource={resource} subject="this receipt">
        {(loaded) => <ReceiptDetails receipt={loaded} />}
      </ResourceView>
    </ScrollScreen>
  );
}

type Props = { receipt: FeeCollection };

function ReceiptMenu({ receipt }: Props) {
  const [openSheet, setOpenSheet] = useState<'edit' | 'void'>();
  const canChange = useCan('updateFeeCollection') && !isReceiptVoid(receipt);
  const closeSheet = () => setOpenSheet(undefined);
  const openStudent = () => router.push(`/students/${receipt.studentId}?tab=fees`);
  return (
    <>
      <ActionMenu
        title={receipt.receiptNo}
        actions={[
          { label: 'Open student', icon: GraduationCap, onPress: openStudent },
          canChange && { label: 'Edit receipt', icon: Pencil, onPress: () => setOpenSheet('edit') },
          canChange && { label: 'Void receipt', icon: Ban, isDestructive: true, onPress: () => setOpenSheet('void') },
        ]}
      />
      {openSheet === 'edit' && <EditReceiptSheet receipt={receipt} onClose={closeSheet} />}
      {openSheet === 'void' && <VoidReceiptSheet receipt={receipt} onClose={closeSheet} />}
    </>
  );
}

function ReceiptDetails({ receipt }: Props) {
  const { formatMoney } = useFormat();
  const isVoid = isReceiptVoid(receipt);
  return (
    <>
      {isVoid && <Notice tone="danger" icon={Ban} message={`Void: ${receipt.voidReason}`} />}
      <Card style={{ alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.screen }}>
        <IconTile icon={isVoid ? Ban : Check} tone={isVoid ? 'neutral' : 'success'} size={52} />
        <AppText
          variant="largeTitle"
          color={isVoid ? 'muted' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isVoid && { textDecorationLine: 'line-through' }}
        >
          {formatMoney(receipt.amount)}
        </AppText>
        <AppText selectable variant="mono" color="muted">
          {receipt.receiptNo}
        </AppText>
      </Card>
      <ListGroup>
        {listReceiptDetails(receipt).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </ListGroup>
    </>
  );
}

function DocumentButtons({ receipt }: Props) {
  const { sharing, printing } = useReceiptDocument();
  return (
    <Row wrap gap="sm" align="stretch">
      <Button
        grow
        variant="tinted"
        icon={Printer}
        label="Print"
        isBusy={printing.isBusy}
        onPress={() => printing.run(receipt)}
      />
      <Button grow icon={Share} label="Share PDF" isBusy={sharing.isBusy} onPress={() => sharing.run(receipt)} />
    </Row>
  );
}
