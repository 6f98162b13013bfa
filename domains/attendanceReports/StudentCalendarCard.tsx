import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Row } from '@/components/base/Stack';
import { type DayState, MonthCalendar } from '@/components/controls/MonthCalendar';
import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import type { StudentAttendanceEntry } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatDate, getMonthRange } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';
import { getStatusStyle } from '@/domains/attendance/statusStyles';

import { DayLegend } from './DayLegend';
import { formatAttendedClasses, getDayTone, NO_SUBJECT_LABEL } from './standing';

function describeDay(entries: StudentAttendanceEntry[]): DayState | undefined {
  if (entries.length === 0) return undefined;
  const counts = {
    entryCount: entries.length,
    attendedCount: entries.filter(({ status }) => status !== 'absent').length,
  };
  const tone = getDayTone(counts);
  return {
    tone,
    description: `attended ${formatAttendedClasses(counts)}`,
    mark: tone === 'success' ? undefined : `${counts.attendedCount}/${counts.entryCount}`,
  };
}

function DaySheet({
  date,
  entries,
  onClose,
}: {
  date: string;
  entries: StudentAttendanceEntry[];
  onClose: () => void;
}) {
  return (
    <Sheet title={formatDate(date, 'EEEE, d MMMM')} onClose={onClose}>
      {entries.length === 0 && <AppText color="muted">No attendance was marked on this day.</AppText>}
      {entries.map(({ sectionId, period, subject, status }) => (
        <Row key={`${sectionId} ${period}`}>
          <IconTile text={`P${period}`} />
          <AppText variant="bodyStrong" style={{ flex: 1 }}>
            {subject || NO_SUBJECT_LABEL}
          </AppText>
          <Badge {...getStatusStyle(status)} />
        </Row>
      ))}
    </Sheet>
  );
}

export function StudentCalendarCard({ studentId, initialDate }: { studentId: string; initialDate: string }) {
  const today = useToday();
  const [month, setMonth] = useState(getMonthRange(initialDate).from);
  const [selectedDate, setSelectedDate] = useState<string>();
  const { data, error, refresh } = useResource('listStudentAttendanceEntries', { id: studentId, month });
  const listEntriesOn = (date: string) => data?.items.filter((entry) => entry.date === date) ?? [];
  return (
    <MonthCalendar
      month={month}
      maximum={today}
      onMonthChange={setMonth}
      getDayState={(date) => describeDay(listEntriesOn(date))}
      selectedDate={selectedDate}
      onSelectDate={setSelectedDate}
    >
      {error && !data ? (
        <Notice tone="warning" message="Couldn’t load this month." action={{ label: 'Try again', onPress: refresh }} />
      ) : (
        <DayLegend />
      )}
      {selectedDate && data && (
        <DaySheet
          date={selectedDate}
          entries={listEntriesOn(selectedDate)}
          onClose={() => setSelectedDate(undefined)}
        />
      )}
    </MonthCalendar>
  );
}
