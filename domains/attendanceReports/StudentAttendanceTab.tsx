import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { BarsPlaceholder, RingPlaceholder } from '@/components/charts/placeholders';
import { ResourceView } from '@/components/feedback/ResourceView';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import { RingSummary } from '@/components/meters/RingSummary';
import type { Student, StudentAttendanceSummary } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatDateRange } from '@/core/format/dates';
import { formatPercentage } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { BreakdownCard } from '@/domains/reports/BreakdownCard';

import { createAttendanceBar } from './AttendanceRows';
import { StudentCalendarCard } from './StudentCalendarCard';
import { describeOutlook, formatAttendedClasses, getStandingTone, getSummaryRange } from './standing';

function SummaryCard({ summary, target, note }: { summary: StudentAttendanceSummary; target: number; note: string }) {
  const { percentage, isBelowTarget } = summary;
  const tone = getStandingTone(percentage, target);
  return (
    <Card>
      <RingSummary
        size={96}
        percentage={percentage}
        label={formatPercentage(percentage)}
        color={`${tone}Fill`}
        target={target}
      >
        {percentage !== null && (
          <Badge
            tone={tone}
            icon={isBelowTarget ? TriangleAlert : CircleCheck}
            label={isBelowTarget ? `Below ${target}%` : 'On track'}
          />
        )}
        <AppText variant="bodyStrong">
          {percentage === null ? 'No attendance yet' : formatAttendedClasses(summary)}
        </AppText>
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      </RingSummary>
    </Card>
  );
}

const skeleton = (
  <LoadingRegion>
    <RingPlaceholder />
    <BarsPlaceholder />
  </LoadingRegion>
);

export function StudentAttendanceTab({ student }: { student: Student }) {
  const today = useToday();
  const { attendanceTarget: target, academicYearStart, academicYearEnd } = useMe().institution;
  const range = getSummaryRange(student, { from: academicYearStart, to: academicYearEnd }, today);
  const resource = useResource('getStudentAttendance', { id: student.id, ...range });
  return (
    <ResourceView resource={resource} subject="attendance" skeleton={skeleton} hideOfflineNotice>
      {(summary) => (
        <>
          <SummaryCard
            summary={summary}
            target={target}
            note={
              student.status === 'active' && summary.entryCount > 0
                ? describeOutlook(summary, target)
                : formatDateRange(range, today)
            }
          />
          <StudentCalendarCard studentId={student.id} initialDate={student.leftOn ?? today} />
          {summary.subjects.length > 0 && (
            <BreakdownCard
              title="By subject"
              maximum={100}
              target={target}
              bars={summary.subjects.map((subject) => ({
                ...createAttendanceBar(subject, target),
                detail: formatAttendedClasses(subject),
              }))}
            />
          )}
        </>
      )}
    </ResourceView>
  );
}
