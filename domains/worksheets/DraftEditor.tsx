import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';

import { Icon } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/useAction';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { pluralize } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';

import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { appendEntries, queueWorksheet, saveEntries } from './worksheetActions';
import type { WorksheetDay } from './worksheetDay';
import { type DraftEntry, formatHours, listMissingClassEntries, MAX_DAILY_HOURS, sumHours } from './worksheetRules';

export function DraftEditor({ day }: { day: WorksheetDay }) {
  const { date, entries } = day;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [editedIndex, setEditedIndex] = useState<number>();
  const sessions = useResource('listMarkedSessions', { date }, { skip: !useCan('listMarkedSessions') });
  const classEntries = listMissingClassEntries(sessions.data?.items ?? [], entries);
  const addEntries = useAction((added: DraftEntry[]) => dispatch(appendEntries(date, added)));
  const removeEntry = useAction(async (index: number) => {
    await dispatch(
      saveEntries(
        date,
        entries.filter((_, otherIndex) => otherIndex !== index),
      ),
    );
    showToast({
      message: 'Entry removed',
      action: { label: 'Undo', onPress: () => addEntries.run(entries.slice(index, index + 1)) },
    });
  });
  const openNewEntry = () => setEditedIndex(entries.length);

  return (
    <>
      {classEntries.length > 0 && (
        <ListGroup>
          <ListRow
            title={`Add ${pluralize(classEntries.length, 'class', 'classes')} you marked`}
            subtitle={`${formatHours(sumHours(classEntries))} of teaching`}
            leading={<IconTile icon={Presentation} tone="success" />}
            trailing={<Icon icon={Plus} color="primary" />}
            onPress={() => addEntries.run(classEntries)}
          />
        </ListGroup>
      )}
      {entries.length === 0 ? (
        <EmptyState
          compact
          icon={NotebookPen}
          title="What did you work on?"
          message="Add each activity with its hours. The draft stays on this phone until you submit."
          action={{ label: 'Add entry', icon: Plus, onPress: openNewEntry }}
        />
      ) : (
        <>
          <EntryList entries={entries} onEdit={setEditedIndex} onRemove={removeEntry.run} />
          <Button compact variant="tinted" icon={Plus} label="Add entry" onPress={openNewEntry} />
        </>
      )}
      {editedIndex !== undefined && (
        <EntrySheet day={day} index={editedIndex} onClose={() => setEditedIndex(undefined)} />
      )}
    </>
  );
}

export function SubmitDraftFooter({ day }: { day: WorksheetDay }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const totalHours = sumHours(day.entries);
  const exceedsLimit = totalHours > MAX_DAILY_HOURS;
  const submit = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Submit ${formatHours(totalHours)} for ${formatDate(day.date, 'EEEE, d MMM')}?`,
      message: 'You can’t change a worksheet after you submit it.',
      confirmLabel: 'Submit',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) await dispatch(queueWorksheet(day));
  });
  return (
    <>
      {exceedsLimit && (
        <Notice tone="danger" message={`A day has at most ${MAX_DAILY_HOURS} hours. Shorten or remove an entry.`} />
      )}
      <Button label="Submit worksheet" disabled={exceedsLimit} isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );
}
