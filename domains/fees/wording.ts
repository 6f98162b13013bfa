import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { FeeMode } from '@/core/api/generated/endpoints';

export const feeModeLabels: Record<FeeMode, string> = { cash: 'Cash', card: 'Card', bank: 'Bank', online: 'Online' };

export const feeModeIcons: Record<FeeMode, LucideIcon> = {
  cash: Banknote,
  card: CreditCard,
  bank: Landmark,
  online: Smartphone,
};

export const feeErrorMessages = {
  future_date: 'Choose today or an earlier date',
  concession_exceeds_fee: 'A concession can’t be more than the fee',
  receipt_void: 'This receipt is void, so it can’t be edited.',
  unknown_academic_year: 'This academic year has changed. Close this form and open it again.',
};
