import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Role } from '@/core/api/generated/endpoints';

import { allRoles, type Destination, officeRoles, staffManagerRoles } from './destinations';

const studentReaderRoles: Role[] = ['admin', 'faculty', 'management'];

/** The screens that the Dashboard's shortcuts and More open. */
export const modules = {
  reports: { label: 'Reports', icon: ChartColumn, tone: 'primary', route: '/reports', roles: officeRoles },
  liveBoard: {
    label: 'Attendance',
    icon: ClipboardCheck,
    tone: 'success',
    route: '/attendance/board',
    roles: officeRoles,
  },
  attendanceReport: {
    label: 'Attendance report',
    icon: ChartLine,
    tone: 'success',
    route: '/reports/attendance',
    roles: studentReaderRoles,
  },
  corrections: {
    label: 'Attendance corrections',
    icon: ClipboardPen,
    tone: 'warning',
    route: '/attendance/corrections',
    roles: studentReaderRoles,
  },
  timetable: {
    label: 'Timetable',
    icon: CalendarClock,
    tone: 'primary',
    route: '/timetable',
    roles: ['admin', 'faculty', 'management'],
  },
  marksEntry: { label: 'Enter marks', icon: BookOpenCheck, tone: 'primary', route: '/marks/entry', roles: officeRoles },
  results: { label: 'Results', icon: Trophy, tone: 'warning', route: '/reports/results', roles: officeRoles },
  studentImport: {
    label: 'Import students',
    icon: FileUp,
    tone: 'primary',
    route: '/students/import',
    roles: officeRoles,
  },
  dayBook: { label: 'Day book', icon: ReceiptText, tone: 'warning', route: '/fees/day-book', roles: officeRoles },
  feeStructure: { label: 'Section fees', icon: Wallet, tone: 'warning', route: '/fees/structure', roles: officeRoles },
  staff: { label: 'Staff', icon: Users, tone: 'warning', route: '/staff', roles: allRoles },
  leave: { label: 'Leave', icon: CalendarDays, tone: 'danger', route: '/leave', roles: allRoles },
  teamWorksheets: {
    label: 'Worksheets',
    icon: NotebookPen,
    tone: 'primary',
    route: '/worksheets/team',
    roles: staffManagerRoles,
  },
  staffReport: {
    label: 'Staff report',
    icon: ChartColumn,
    tone: 'success',
    route: '/worksheets/report',
    roles: staffManagerRoles,
  },
  departments: { label: 'Departments', icon: Building2, tone: 'primary', route: '/departments', roles: allRoles },
  sections: { label: 'Sections', icon: Layers, tone: 'success', route: '/sections', roles: allRoles },
  periods: { label: 'Period times', icon: Clock, tone: 'primary', route: '/periods', roles: allRoles },
  holidays: { label: 'Holidays', icon: CalendarOff, tone: 'danger', route: '/holidays', roles: allRoles },
  rollover: {
    label: 'Start the next year',
    icon: CalendarSync,
    tone: 'success',
    route: '/rollover',
    roles: ['management'],
  },
  settings: {
    label: 'Institution settings',
    icon: Settings,
    tone: 'neutral',
    route: '/settings',
    roles: ['management'],
  },
  audit: { label: 'Audit log', icon: History, tone: 'neutral', route: '/audit', roles: officeRoles },
  privacy: { label: 'Privacy and data', icon: ShieldCheck, tone: 'neutral', route: '/privacy', roles: allRoles },
  profile: { label: 'Profile', icon: CircleUser, tone: 'neutral', route: '/profile', roles: allRoles },
  more: { label: 'More', icon: LayoutGrid, tone: 'neutral', route: '/more', roles: allRoles },
} satisfies Record<string, Destination>;
