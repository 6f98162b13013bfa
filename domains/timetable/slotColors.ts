import type { TimetableSlot } from '@/core/api/generated/endpoints';
import type { ColorName } from '@/tokens/colors';

const slotColors: ColorName[] = ['primaryFill', 'successFill', 'warningFill', 'tealFill', 'violetFill', 'dangerFill'];

export type GetSlotColor = (slot: TimetableSlot) => ColorName;

/** Gives each class, a subject in a section, one colour throughout the week. */
export function assignSlotColors(slots: TimetableSlot[]): GetSlotColor {
  const getClassName = (slot: TimetableSlot) => `${slot.sectionLabel} ${slot.subject}`;
  const classNames = [...new Set(slots.map(getClassName))].sort();
  return (slot) => slotColors[classNames.indexOf(getClassName(slot)) % slotColors.length] ?? 'primaryFill';
}
