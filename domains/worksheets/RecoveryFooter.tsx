import { Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/useAction';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useAppDispatch } from '@/core/store/hooks';

import { type BlockedDay, discardBlockedDay, recoverBlockedDay } from './worksheetActions';
import { resolveWorksheetDay, type WorksheetSources } from './worksheetDay';

type Props = { day: BlockedDay; sources: WorksheetSources; onRecovered: (date: string) => void };

/** The ways out for entries that cannot be submitted as they are. */
export function RecoveryFooter({ day, sources, onRecovered }: Props) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const targetDate = day.isEditable ? day.date : sources.today;
  const canRecover = day.isEditable || resolveWorksheetDay(targetDate, sources).phase === 'draft';
  const recover = useAction(async () => {
    await dispatch(recoverBlockedDay(day, targetDate));
    onRecovered(targetDate);
  });
  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard these entries?',
      message: 'They are only on this phone, so they can’t be brought back.',
      confirmLabel: 'Discard entries',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardBlockedDay(day));
  });
  return (
    <Row wrap gap="sm" align="stretch">
      <Button grow variant="danger" label="Discard" isBusy={discard.isBusy} onPress={discard.run} />
      {canRecover && (
        <Button
          grow
          label={day.isEditable ? 'Edit entries' : 'Move to today'}
          isBusy={recover.isBusy}
          onPress={recover.run}
        />
      )}
    </Row>
  );
}
