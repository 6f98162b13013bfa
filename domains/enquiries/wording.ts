import type { EnquirySource, EnquiryStatus } from '@/core/api/generated/endpoints';
import type { Tone } from '@/tokens/colors';

export const enquiryStatusLabels: Record<EnquiryStatus, string> = {
  new: 'New',
  contacted: 'Contacted',
  interested: 'Interested',
  converted: 'Converted',
  lost: 'Lost',
};

export const enquiryStatusTones: Record<EnquiryStatus, Tone> = {
  new: 'primary',
  contacted: 'neutral',
  interested: 'warning',
  converted: 'success',
  lost: 'danger',
};

export const enquirySourceLabels: Record<EnquirySource, string> = {
  walk_in: 'Walk-in',
  phone: 'Phone',
  web: 'Web',
  referral: 'Referral',
  other: 'Other',
};

export const enquiryErrorMessages = {
  enquiry_closed: 'This enquiry has already been converted or marked lost.',
  future_date: 'Choose today or an earlier date',
};
