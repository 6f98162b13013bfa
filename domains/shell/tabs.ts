import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';

import type { Role } from '@/core/api/generated/endpoints';

/** Keyed by the route's name in app/(app)/(tabs). */
export const tabs = {
  index: { label: 'Dashboard', icon: House },
  enquiries: { label: 'Enquiries', icon: MessagesSquare },
  attendance: { label: 'Attendance', icon: ClipboardCheck },
  students: { label: 'Students', icon: GraduationCap },
  leave: { label: 'Leave', icon: CalendarDays },
  staff: { label: 'Staff', icon: Users },
  work: { label: 'Work', icon: CircleCheckBig },
};

export type TabName = keyof typeof tabs;

export const tabNamesByRole: Record<Role, TabName[]> = {
  admin: ['index', 'enquiries', 'students', 'work'],
  management: ['index', 'enquiries', 'students', 'work'],
  faculty: ['index', 'attendance', 'students', 'work'],
  hr: ['index', 'leave', 'staff', 'work'],
};
