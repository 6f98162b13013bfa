import type { ErrorMessages } from '@/core/api/errors';
import { type TimetableSlotEdit, useReplaceSectionTimetableMutation } from '@/core/api/generated/endpoints';
import { fetchQuery } from '@/core/api/requests';
import { useAppDispatch } from '@/core/store/hooks';

import { convertToEdit, getWeekdayName } from './week';

export const timetableErrorMessages: ErrorMessages = {
  faculty_clash: ({ members }) =>
    `${members.facultyName} already teaches ${members.subject} to ${members.sectionLabel} on ${getWeekdayName(Number(members.weekday))} in period ${members.period}.`,
  faculty_not_listed: 'A teacher here is no longer in this section’s faculty.',
  faculty_not_eligible: 'A teacher here is deactivated or in HR. Choose another teacher for their periods first.',
  period_not_defined: 'This period was removed from the period times.',
  version_outdated: 'Someone else just changed this timetable. Check it and try again.',
};

type SaveTimetable = (applyChange: (slots: TimetableSlotEdit[]) => TimetableSlotEdit[]) => Promise<unknown>;

/** Applies a change to the stored week, read just before, so that it never undoes an earlier change. */
export function useSaveTimetable(id: string): SaveTimetable {
  const dispatch = useAppDispatch();
  const [replaceTimetable] = useReplaceSectionTimetableMutation();
  return async (applyChange) => {
    const { slots, version } = await dispatch(fetchQuery('getSectionTimetable', { id }));
    return replaceTimetable({
      id,
      sectionTimetableEdit: { slots: applyChange(slots.map(convertToEdit)), version },
    }).unwrap();
  };
}
