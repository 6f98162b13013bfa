import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import { IconTile } from '@/components/base/IconTile';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { AttentionPage, OutstandingBalancePage } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { useCan, useMe } from '@/core/session/MeContext';

import { openReport, type ReportFilter } from './useReportFilter';

const reportLinks = [
  {
    path: 'enquiries',
    title: 'Enquiries',
    subtitle: 'Sources, conversion, reasons lost',
    icon: MessagesSquare,
    tone: 'primary',
  },
  {
    path: 'admissions',
    title: 'Admissions',
    subtitle: 'By course, over time, enrolment',
    icon: GraduationCap,
    tone: 'warning',
  },
  {
    path: 'attendance',
    title: 'Attendance',
    subtitle: 'Students, sections, the register',
    icon: ClipboardCheck,
    tone: 'success',
  },
  { path: 'results', title: 'Results', subtitle: 'Marks by section and exam', icon: Trophy, tone: 'danger' },
] as const;

export function ReportLinks({ filter }: { filter: ReportFilter }) {
  const canReadStaffReport = useCan('getStaffReport');
  return (
    <>
      <SectionHeader title="In depth" />
      <ListGroup>
        {reportLinks.map(({ path, title, subtitle, icon, tone }) => (
          <ListRow
            key={path}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => openReport(path, filter)}
          />
        ))}
        {canReadStaffReport && (
          <ListRow
            title="Staff"
            subtitle="Work done by each member"
            leading={<IconTile icon={Users} tone="neutral" />}
            onPress={() => router.push(`/worksheets/report?from=${filter.from}&to=${filter.to}`)}
          />
        )}
      </ListGroup>
    </>
  );
}

type CallListProps = { filter: ReportFilter; attention?: AttentionPage; balances?: OutstandingBalancePage };

/** The two lists of people to call. Each row opens before its figures have loaded, too. */
export function CallListLinks({ filter, attention, balances }: CallListProps) {
  const { formatCount, formatMoney, formatNumber } = useFormat();
  const { attendanceTarget } = useMe().institution;
  const describeAttention = ({ counts }: AttentionPage) =>
    counts.attendance === 0
      ? `Nobody is below ${attendanceTarget}%`
      : `${formatNumber(counts.attendance)} below ${attendanceTarget}%, ${formatNumber(counts.both)} of them with fees due`;
  const describeBalances = ({ total, totalCount }: OutstandingBalancePage) =>
    totalCount === 0 ? 'Nothing is due' : `${formatMoney(total)} from ${formatCount(totalCount, 'student')}`;
  return (
    <ListGroup>
      <ListRow
        title="Students who need attention"
        subtitle={attention && describeAttention(attention)}
        leading={<IconTile icon={PhoneCall} tone="danger" />}
        onPress={() => openReport('attention', filter)}
      />
      <ListRow
        title="Outstanding balances"
        subtitle={balances && describeBalances(balances)}
        leading={<IconTile icon={Wallet} tone="warning" />}
        onPress={() => openReport('balances', { departmentId: filter.departmentId })}
      />
    </ListGroup>
  );
}
