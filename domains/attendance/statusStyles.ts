import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import type { AttendanceStatus } from '@/core/api/generated/endpoints';
import type { Tone } from '@/tokens/colors';

type StatusStyle = { label: string; tone: Tone; icon: LucideIcon };

const stylesByStatus: Record<AttendanceStatus, StatusStyle> = {
  present: { label: 'Present', tone: 'success', icon: Check },
  absent: { label: 'Absent', tone: 'danger', icon: X },
  late: { label: 'Late', tone: 'warning', icon: Clock },
};

const unmarkedStyle: StatusStyle = { label: 'Not marked', tone: 'neutral', icon: Minus };

export function getStatusStyle(status: AttendanceStatus | null | undefined) {
  return status ? stylesByStatus[status] : unmarkedStyle;
}
