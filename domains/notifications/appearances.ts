import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PhoneCall from 'lucide-react-native/icons/phone-call';

import type { NotificationKind } from '@/core/api/generated/endpoints';
import type { Tone } from '@/tokens/colors';

export const appearancesByKind: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  task_assigned: { icon: ListPlus, tone: 'primary' },
  task_done: { icon: CircleCheckBig, tone: 'success' },
  leave_requested: { icon: CalendarClock, tone: 'warning' },
  leave_decided: { icon: CalendarCheck, tone: 'primary' },
  correction_requested: { icon: ClipboardPen, tone: 'warning' },
  correction_decided: { icon: ClipboardCheck, tone: 'primary' },
  follow_ups_due: { icon: PhoneCall, tone: 'primary' },
  class_not_marked: { icon: AlarmClock, tone: 'danger' },
  worksheet_missing: { icon: NotebookPen, tone: 'warning' },
};
