import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';

import { RefusedSubmits } from '../RefusedSubmits';
import { useDateButton } from '../useDateButton';
import { Badge } from '@/components/base/Badge';
import { Column } from '@/components/base/Stack';
import { RingPlaceholder } from '@/components/charts/placeholders';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { PagedList } from '@/components/lists/PagedList';
import { presentAsSinglePage } from '@/core/api/presentAsSinglePage';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { joinDetails, pluralize } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { useClock } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';
import { DepartmentFilter } from '@/domains/sections/DepartmentFilter';

import { AbsenteeList } from './AbsenteeList';
import { BoardSectionRow } from './BoardSectionRow';
import { BoardSummary } from './BoardSummary';
import { SectionClassesSheet } from './SectionClassesSheet';
import { useBoard } from './useBoard';
import { isWaiting } from './wording';

type BoardView = 'all' | 'waiting' | 'absentees';

function CorrectionsNotice() {
  const corrections = useResource(
    'listAttendanceCorrections',
    { pending: true },
    { skip: !useCan('decideAttendanceCorrection') },
  );
  const requestCount = corrections.data?.items.length;
  if (!requestCount) return null;
  const action = { label: 'Review', onPress: () => router.push('/attendance/corrections') };
  return (
    <Notice tone="primary" icon={FilePen} message={pluralize(requestCount, 'correction request')} action={action} />
  );
}

const skeleton = (
  <Column>
    <RingPlaceholder />
    <ListSkeleton />
  </Column>
);

export function BoardScreen() {
  const { date, isToday, dateButton } = useDateButton();
  const { nowMs } = useClock();
  const board = useBoard(date, nowMs);

  const isNarrow = useIsNarrow();
  const isLive = useAppSelector((state) => state.live.isConnected);
  const [view, setView] = useState<BoardView>('all');
  const [departmentId, setDepartmentId] = useState<string>();
  const [openSectionId, setOpenSectionId] = useState<string>();

  const sections =
    board.data?.sections.filter((section) => !departmentId || section.departmentId === departmentId) ?? [];
  const waitingSections = sections.filter(isWaiting);
  const openSection = sections.find(({ id }) => id === openSectionId);
  const hasClasses = !!board.data?.sections.length;
  const listHeader = board.data && (
    <>
      {hasClasses && <BoardSummary summary={board.data.summary} />}
      <RefusedSubmits />
      <CorrectionsNotice />
      {(hasClasses || view !== 'all' || !!departmentId) && (
        <ChipRow>
          <Chip label={`All ${sections.length}`} isSelected={view === 'all'} onPress={() => setView('all')} />
          <Chip
            label={`Waiting ${waitingSections.length}`}
            isSelected={view === 'waiting'}
            onPress={() => setView('waiting')}
          />
          <Chip label="Absentees" isSelected={view === 'absentees'} onPress={() => setView('absentees')} />
          <DepartmentFilter value={departmentId} onChange={setDepartmentId} />
        </ChipRow>
      )}
    </>
  );

  function renderEmpty() {
    if (sections.length > 0)
      return (
        <EmptyState
          compact
          icon={CheckCheck}
          title="Nothing is waiting"
          message="Every class that has started is marked."
        />
      );
    if (departmentId) return <NoResults criteria="filters" onClear={() => setDepartmentId(undefined)} />;
    return (
      <EmptyState
        icon={CalendarCheck}
        title={board.data?.holidayName ?? 'No classes'}
        message="Classes appear here from the timetables of sections that have students."
        action={{ label: 'Open sections', onPress: () => router.push('/sections') }}
      />
    );
  }

  const showsLive = isToday && isLive;
  const subtitle = joinDetails(showsLive && isNarrow && 'Live', formatDate(date, 'EEEE, d MMM'));
  const actions = (
    <>
      {showsLive && !isNarrow && <Badge tone="success" icon={Radio} label="Live" />}
      {dateButton}
    </>
  );
  return (
    <Screen header={<NavigationHeader title="Attendance" subtitle={subtitle} actions={actions} />}>
      {view === 'absentees' ? (
        <AbsenteeList date={date} departmentId={departmentId} header={listHeader} />
      ) : (
        <PagedList
          resource={presentAsSinglePage(board, view === 'waiting' ? waitingSections : sections)}
          subject="the board"
          skeleton={skeleton}
          header={listHeader}
          getKey={({ id }) => id}
          renderItem={(section) => (
            <BoardSectionRow
              section={section}
              nowMs={isToday ? nowMs : undefined}
              onPress={() => setOpenSectionId(section.id)}
            />
          )}
          empty={renderEmpty()}
        />
      )}
      {openSection && (
        <SectionClassesSheet section={openSection} date={date} onClose={() => setOpenSectionId(undefined)} />
      )}
    </Screen>
  );
}
