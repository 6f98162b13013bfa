import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { RowAvatar } from '@/components/lists/RowAvatar';
import type { DayBook } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

import { feeModeIcons, feeModeLabels } from './wording';

export function DayBookTotals({
  dayBook: { total, receiptCount, voidCount, modes, collectors },
}: {
  dayBook: DayBook;
}) {
  const { formatCount, formatMoney } = useFormat();
  return (
    <>
      <Card variant="hero" style={{ gap: 0 }}>
        <AppText variant="captionStrong" color="onPrimaryMuted">
          Collected
        </AppText>
        <AppText variant="largeTitle" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(total)}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {joinDetails(formatCount(receiptCount, 'receipt'), voidCount > 0 && `${voidCount} void, not counted`)}
        </AppText>
      </Card>
      {receiptCount > 0 && (
        <>
          <SectionHeader title="By mode" />
          <ListGroup>
            {modes.map((line) => (
              <ListRow
                key={line.mode}
                title={feeModeLabels[line.mode]}
                subtitle={formatCount(line.receiptCount, 'receipt')}
                leading={<IconTile icon={feeModeIcons[line.mode]} />}
                trailing={<AppText variant="bodyStrong">{formatMoney(line.total)}</AppText>}
              />
            ))}
          </ListGroup>
          <SectionHeader title="By collector" />
          <ListGroup>
            {collectors.map((line) => (
              <ListRow
                key={line.staffId}
                title={line.name}
                subtitle={joinDetails(formatCount(line.receiptCount, 'receipt'), `${formatMoney(line.cashTotal)} cash`)}
                leading={<RowAvatar name={line.name} />}
                trailing={<AppText variant="bodyStrong">{formatMoney(line.total)}</AppText>}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
