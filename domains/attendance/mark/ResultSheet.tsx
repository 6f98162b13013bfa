import { shallowEqual } from 'react-redux';

import { type OpenClass, selectMarks } from '../drafts';
import { getStatusStyle } from '../statusStyles';
import { selectSubmitItem } from '../submits';
import { AppText } from '@/components/base/AppText';
import { Column } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { goBack } from '@/components/layout/Header';
import { runAfterDismissal, Sheet } from '@/components/overlays/Sheet';
import { useAppSelector } from '@/core/store/hooks';
import type { RootState } from '@/core/store/store';

import { RosterCounters } from './RosterCounters';
import { describeLocation } from './location';

const textsByStage = {
  locating: { title: 'Marks stored', message: 'Getting your location. You can leave this screen.' },
  sending: { title: 'Marks stored', message: 'Sending them now. You can leave this screen.' },
  pending: {
    title: 'Pending sync',
    message: 'Your marks are stored on this phone. They are sent as soon as the connection returns.',
  },
  saved: { title: 'Attendance saved', message: undefined },
};

function selectStage(state: RootState, slotKey: string): keyof typeof textsByStage {
  const item = selectSubmitItem(state, slotKey);
  if (!item) return 'saved';
  if (state.queue.heldIds[slotKey]) return 'locating';
  return item.attemptCount <= 1 && state.queue.isSending ? 'sending' : 'pending';
}

/** Follows a submit from the phone to the server and names those who were not present. */
export function ResultSheet({ openClass, onClose }: { openClass: OpenClass; onClose: () => void }) {
  const { slotKey, saved, students } = openClass;
  const { title, message } = textsByStage[useAppSelector((state) => selectStage(state, slotKey))];
  const marks = useAppSelector((state) => selectMarks(state, openClass), shallowEqual);
  const groups = (['absent', 'late'] as const)
    .map((status) => ({
      ...getStatusStyle(status),
      names: students.filter(({ id }) => marks[id] === status).map(({ name }) => name),
    }))
    .filter(({ names }) => names.length > 0);

  function leaveClass() {
    onClose();
    runAfterDismissal(goBack);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={leaveClass} />}>
      <RosterCounters openClass={openClass} />
      {groups.length === 0 && <AppText variant="bodyStrong">Everyone was present.</AppText>}
      {groups.map(({ label, tone, names }) => (
        <Column key={label} gap="xs">
          <AppText variant="label" color={tone}>
            {label}
          </AppText>
          <AppText variant="bodyStrong">{names.join(', ')}</AppText>
        </Column>
      ))}
      <AppText aria-live="polite" variant="caption" color="muted">
        {message ?? (saved && describeLocation(saved))}
      </AppText>
    </Sheet>
  );
}
