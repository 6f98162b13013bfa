import type { EnquiryDimension, EnquiryGroup } from '@/core/api/generated/endpoints';
import { enquirySourceLabels, enquiryStatusLabels } from '@/domains/enquiries/wording';

export const dimensionLabels: Record<EnquiryDimension, string> = {
  status: 'Status',
  source: 'Source',
  course: 'Course',
  staff: 'Staff',
  lost_reason: 'Reason lost',
  time_to_convert: 'Time to convert',
};

const intervalLabels = { 0: 'Same day', 1: '1 to 7 days', 8: '8 to 14 days', 15: '15 to 30 days', 31: 'Over 30 days' };

/** The dimensions whose keys are codes rather than users' text. */
const labelsByDimension: Partial<Record<EnquiryDimension, Record<string, string>>> = {
  status: enquiryStatusLabels,
  source: enquirySourceLabels,
  time_to_convert: intervalLabels,
};

export function getGroupLabel({ dimension, key, label }: EnquiryGroup) {
  return labelsByDimension[dimension]?.[key] ?? (label || 'Not given');
}

/** Statuses and intervals come in their natural order; other groups stay largest first. */
export function listGroups(groups: EnquiryGroup[], dimension: EnquiryDimension) {
  const members = groups.filter((group) => group.dimension === dimension);
  if (dimension !== 'status' && dimension !== 'time_to_convert') return members;
  return Object.keys(labelsByDimension[dimension] ?? {}).flatMap((key) => members.filter((group) => group.key === key));
}
