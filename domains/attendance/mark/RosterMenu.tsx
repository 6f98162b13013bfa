import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useStore } from 'react-redux';

import { changeMarks, type OpenClass, selectDraft, selectMarks } from '../drafts';
import { convertToMarks, markAll, type Marks, pickMarks } from '../marks';
import { useDiscardMarks } from '../refusals';
import { selectSubmitItem, selectSubmitItems, type SubmitItem } from '../submits';
import { useAction } from '@/components/feedback/useAction';
import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { useToast } from '@/components/overlays/Toast';
import type { AttendanceSession } from '@/core/api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import type { RootState } from '@/core/store/store';

/** Returns the marks of the section's latest earlier period of the day, saved or still queued. */
function findPreviousPeriod({ slot }: OpenClass, sessions: AttendanceSession[], items: SubmitItem[]) {
  const marksByPeriod = new Map(sessions.map(({ period, entries }) => [period, convertToMarks(entries)]));
  for (const { context, refusal } of items) {
    const { sectionId, date, period } = context.slot;
    if (refusal || sectionId !== slot.sectionId || date !== slot.date) continue;
    marksByPeriod.set(period, { ...marksByPeriod.get(period), ...context.draft.marks });
  }
  const period = Math.max(...[...marksByPeriod.keys()].filter((candidate) => candidate < slot.period));
  const marks = marksByPeriod.get(period);
  return marks && { period, marks };
}

type Props = { openClass: OpenClass; sessions: AttendanceSession[]; firstAction: MenuAction | false };

export function RosterMenu({ openClass, sessions, firstAction }: Props) {
  const { slot, slotKey, students } = openClass;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useToast();
  const discardMarks = useDiscardMarks(slotKey);
  const previous = findPreviousPeriod(openClass, sessions, useAppSelector(selectSubmitItems));
  // A pending submit cannot be discarded: the server may already have it.
  const canDiscard = useAppSelector((state) => {
    const item = selectSubmitItem(state, slotKey);
    return item ? item.refusal !== null : selectDraft(state, slotKey) !== undefined;
  });
  const canMark = openClass.canMark && students.length > 0;

  const { run: applyMarks } = useAction(async (marks: Marks, message: string) => {
    const previousMarks = selectMarks(store.getState(), openClass);
    await dispatch(changeMarks(openClass, marks));
    showToast({
      message,
      action: { label: 'Undo', onPress: () => void dispatch(changeMarks(openClass, previousMarks)) },
    });
  });

  return (
    <ActionMenu
      title={openClass.sectionLabel}
      actions={[
        firstAction,
        canMark &&
          !!previous && {
            label: 'Same as last period',
            detail: `Copies the marks of period ${previous.period}`,
            icon: Copy,
            onPress: () => applyMarks(pickMarks(previous.marks, students), `Copied period ${previous.period}`),
          },
        canMark && {
          label: 'Mark all present',
          icon: CheckCheck,
          onPress: () => applyMarks(markAll(students, 'present'), 'Everyone is present'),
        },
        canMark && {
          label: 'Mark all absent',
          icon: UserX,
          onPress: () => applyMarks(markAll(students, 'absent'), 'Everyone is absent'),
        },
        {
          label: 'Change date or period',
          detail: canMark ? 'The marks here are kept' : undefined,
          icon: CalendarDays,
          onPress: () =>
            router.replace({ pathname: '/attendance/mark', params: { sectionId: slot.sectionId, date: slot.date } }),
        },
        canDiscard && { label: 'Discard my marks', icon: Trash, isDestructive: true, onPress: discardMarks },
      ]}
    />
  );
}
