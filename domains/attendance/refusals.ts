import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { describeError, type ErrorMessages } from '@/core/api/errors';
import type { AttendanceSession } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';
import { useAppDispatch } from '@/core/store/hooks';

import { discardMarks } from './drafts';
import { isConflict, type SubmitItem } from './submits';

export const attendanceErrorMessages: ErrorMessages = {
  session_exists: 'Someone else marked this class first.',
  version_outdated: 'Someone else changed this class first.',
  session_locked: 'The day ended before your changes arrived. You can send them as a correction request.',
  session_not_locked: 'You can still edit this class yourself. Close this form and save your changes.',
  student_not_on_roster: 'The class list has changed. Your marks are kept: check the list and submit again.',
  section_not_assigned: 'You are no longer assigned to this section. Ask the office to add you, then submit again.',
  future_date: 'This date hasn’t started yet. Submit again on the day.',
  no_changes: 'These marks are the same as the saved ones.',
  correction_outdated: 'These marks were changed after the request. Decline it, and edit the class if needed.',
  correction_decided: 'Another Admin has already decided this request.',
};

/** Says why the server refused `item`. With the `saved` session, a conflict names the colleague. */
export function describeRefusal(item: SubmitItem, saved: AttendanceSession | undefined) {
  if (!saved || !isConflict(item)) return describeError(item.refusal, attendanceErrorMessages);
  const { base, marks } = item.context.draft;
  const cause = base ? `${saved.editedByName ?? 'Someone else'} changed` : `${saved.markedByName} marked`;
  const differenceCount = saved.entries.filter(
    ({ studentId, status }) => (marks[studentId] ?? status) !== status,
  ).length;
  const differences =
    differenceCount === 0 ? 'No student differs' : pluralize(differenceCount, 'student differs', 'students differ');
  return `${cause} this class first. ${differences} from your list.`;
}

/** Returns a function that discards the class's unsent marks once the member confirms. */
export function useDiscardMarks(slotKey: string) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: 'Discard your marks?',
      message: 'They are only on this phone and can’t be brought back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardMarks(slotKey));
  };
}
