import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Option } from '@/components/controls/options';
import type { Role, Topic } from '@/core/api/generated/endpoints';
import type { Tone } from '@/tokens/colors';

export type AuditedTopic = Exclude<Topic, 'notifications'>;

export const topicStyles: Record<AuditedTopic, { label: string; icon: LucideIcon; tone: Tone }> = {
  students: { label: 'Students', icon: GraduationCap, tone: 'primary' },
  attendance: { label: 'Attendance', icon: ClipboardCheck, tone: 'primary' },
  fees: { label: 'Fees', icon: Wallet, tone: 'success' },
  marks: { label: 'Marks', icon: Award, tone: 'warning' },
  enquiries: { label: 'Enquiries', icon: MessagesSquare, tone: 'warning' },
  staff: { label: 'Staff', icon: Users, tone: 'neutral' },
  sections: { label: 'Sections', icon: Layers, tone: 'neutral' },
  timetable: { label: 'Timetable', icon: CalendarClock, tone: 'neutral' },
  institution: { label: 'Institution', icon: Building, tone: 'neutral' },
  tasks: { label: 'Tasks', icon: CircleCheck, tone: 'success' },
  worksheets: { label: 'Worksheets', icon: ClipboardList, tone: 'primary' },
  leave: { label: 'Leave', icon: CalendarOff, tone: 'warning' },
};

const studentTopics: AuditedTopic[] = ['students', 'attendance', 'fees', 'marks', 'enquiries'];
const officeTopics: AuditedTopic[] = [...studentTopics, 'staff', 'sections', 'timetable', 'institution'];
const managementTopics: AuditedTopic[] = [...officeTopics, 'tasks', 'worksheets', 'leave'];

/** The topics in which `role` can find entries. The server enforces what it may read. */
export function listTopicOptions(role: Role, isStudentHistory: boolean): Option<AuditedTopic>[] {
  const readableTopics = role === 'management' ? managementTopics : officeTopics;
  return (isStudentHistory ? studentTopics : readableTopics).map((value) => ({
    value,
    label: topicStyles[value].label,
  }));
}
