import type { Holiday, TimetableSlot, TimetableSlotEdit } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';

const weekdayNames = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** ISO weekdays: 1 is Monday. */
export const weekdays = weekdayNames.map((_, index) => index + 1);

export function getWeekdayName(weekday: number) {
  return weekdayNames[weekday - 1] ?? '';
}

export function describeWeeklyPeriods(periodCount: number) {
  return `${pluralize(periodCount, 'period')} a week`;
}

export function describeClassCount(classCount: number) {
  return classCount === 0 ? 'No classes' : pluralize(classCount, 'class', 'classes');
}

export function findSlot<Slot extends TimetableSlotEdit>(slots: Slot[], weekday: number, period: number) {
  return slots.find((slot) => slot.weekday === weekday && slot.period === period);
}

export function findHoliday(holidays: Holiday[], date: string) {
  return holidays.find(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
}

export function convertToEdit({ weekday, period, subject, facultyId }: TimetableSlot): TimetableSlotEdit {
  return { weekday, period, subject, facultyId };
}

export function removeSlot(slots: TimetableSlotEdit[], weekday: number, period: number) {
  return slots.filter((slot) => slot.weekday !== weekday || slot.period !== period);
}

export function setSlot(slots: TimetableSlotEdit[], slot: TimetableSlotEdit) {
  return [...removeSlot(slots, slot.weekday, slot.period), slot];
}

export function reassignSubject(slots: TimetableSlotEdit[], subject: string, facultyId: string) {
  return slots.map((slot) => (slot.subject === subject ? { ...slot, facultyId } : slot));
}

/** Replaces each of `targetWeekdays` with the slots of `sourceWeekday`. */
export function copyDay(slots: TimetableSlotEdit[], sourceWeekday: number, targetWeekdays: number[]) {
  const sourceSlots = slots.filter((slot) => slot.weekday === sourceWeekday);
  return [
    ...slots.filter((slot) => !targetWeekdays.includes(slot.weekday)),
    ...targetWeekdays.flatMap((weekday) => sourceSlots.map((slot) => ({ ...slot, weekday }))),
  ];
}
