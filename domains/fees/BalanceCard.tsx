import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/meters/ProgressBar';
import type { FeeAccount } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useCan, useMe } from '@/core/session/MeContext';

import { ConcessionSheet } from './ConcessionSheet';
import { computePaidPercentage } from './feeRules';

type Props = { studentId: string; account: FeeAccount };

/** One academic year's balance, with its concession. */
export function BalanceCard({ studentId, account }: Props) {
  const { academicYear, fee, concession, netFee, paid, balance } = account;
  const { formatMoney } = useFormat();
  const canEdit = useCan('setConcession');
  const isInArrears = useMe().institution.academicYear !== academicYear && balance > 0;
  const query = `academicYear=${encodeURIComponent(academicYear)}`;
  const hasFee = fee > 0 || concession > 0;

  if (!hasFee) {
    return (
      <Card>
        <Figure label={`Paid for ${academicYear}`} value={formatMoney(paid)} />
        <Notice
          message="This section has no fee for the year."
          action={canEdit ? { label: 'Set fee', onPress: () => router.push(`/fees/structure?${query}`) } : undefined}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row align="flex-start" spread wrap>
        <Figure
          label={`${balance < 0 ? 'Credit' : 'Balance'} for ${academicYear}`}
          value={formatMoney(Math.abs(balance))}
        />
        {balance <= 0 && <Badge tone="success" icon={Check} label="Paid in full" />}
        {isInArrears && <Badge tone="danger" icon={TriangleAlert} label="Still due" />}
      </Row>
      <ProgressBar percentage={computePaidPercentage(account)} color="successFill" />
      <Row spread wrap gap="xs">
        <AppText variant="caption" color="muted">{`${formatMoney(paid)} paid`}</AppText>
        <AppText variant="caption" color="muted">{`of ${formatMoney(netFee)}`}</AppText>
      </Row>
      <ConcessionLine studentId={studentId} account={account} />
      {isInArrears && canEdit && (
        <Button
          compact
          variant="tinted"
          label={`Collect for ${academicYear}`}
          onPress={() => router.push(`/fees/collect?studentId=${studentId}&${query}`)}
        />
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible gap="none" style={{ flexShrink: 1 }}>
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
      <AppText variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </Column>
  );
}

function ConcessionLine({ studentId, account }: Props) {
  const { formatMoney } = useFormat();
  const canEdit = useCan('setConcession');
  const [isEditing, setIsEditing] = useState(false);
  const hasConcession = account.concession > 0;
  if (!hasConcession && !canEdit) return null;
  const message = hasConcession
    ? joinDetails(`${formatMoney(account.concession)} concession`, account.concessionReason)
    : 'No concession';
  const action = { label: hasConcession ? 'Change' : 'Add', onPress: () => setIsEditing(true) };
  return (
    <>
      <Notice icon={BadgePercent} message={message} action={canEdit ? action : undefined} />
      {isEditing && <ConcessionSheet studentId={studentId} account={account} onClose={() => setIsEditing(false)} />}
    </>
  );
}
