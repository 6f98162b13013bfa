import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useResource } from '@/core/api/useResource';
import { formatRelativeDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

import { openClassScreen } from './classSlot';
import { describeRefusal, useDiscardMarks } from './refusals';
import { isConflict, selectSubmitItems, type SubmitItem } from './submits';

function RefusedSubmitCard({ item }: { item: SubmitItem }) {
  const { slot, sectionLabel } = item.context;
  const today = useToday();
  const sessions = useResource(
    'listSectionSessions',
    { id: slot.sectionId, date: slot.date },
    { skip: !isConflict(item) },
  );
  const saved = sessions.data?.items.find(({ period }) => period === slot.period);
  const discardMarks = useDiscardMarks(item.id);
  return (
    <Card>
      <Row>
        <IconTile icon={TriangleAlert} tone="danger" />
        <Column gap="none" grow>
          <AppText variant="bodyStrong">
            {sectionLabel} · {formatRelativeDate(slot.date, today)}, period {slot.period}
          </AppText>
          <AppText variant="caption" color="muted">
            Not saved. {describeRefusal(item, saved)}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="sm" align="stretch">
        <Button compact grow variant="neutral" label="Discard mine" onPress={discardMarks} />
        <Button compact grow label={isConflict(item) ? 'Compare' : 'Review'} onPress={() => openClassScreen(slot)} />
      </Row>
    </Card>
  );
}

/** The submits that the server refused. Each stays until its owner resolves or discards it. */
export function RefusedSubmits() {
  const refusedItems = useAppSelector(selectSubmitItems).filter(({ refusal }) => refusal);
  if (refusedItems.length === 0) return null;
  return (
    <>
      <SectionHeader title="Needs a look" />
      {refusedItems.map((item) => (
        <RefusedSubmitCard key={item.id} item={item} />
      ))}
    </>
  );
}
