import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState } from 'react';

import type { ClassSlot } from '../classSlot';
import { STATUSES } from '../marks';
import { isConflict, selectSubmitItem } from '../submits';
import { Column, Row } from '@/components/base/Stack';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ListSkeleton, Placeholder } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen, ScrollScreen } from '@/components/layout/Screen';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import type { Roster } from '@/core/api/generated/endpoints';
import { formatRelativeDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';
import { radii } from '@/tokens/layout';

import { CompareView } from './CompareView';
import { HistorySheet } from './HistorySheet';
import { ResultSheet } from './ResultSheet';
import { RosterCounters } from './RosterCounters';
import { RosterFooter } from './RosterFooter';
import { RosterList } from './RosterList';
import { RosterMenu } from './RosterMenu';
import { RosterNotices } from './RosterNotices';
import { useOpenClass } from './useOpenClass';
import { useSectionDay } from './useSectionDay';
import { useSubmitClass } from './useSubmitClass';

/** How long the roster waits for the saved marks, so that a marked class does not first show as all Present. */
const SESSIONS_TIMEOUT_MS = 800;

type Props = Omit<ReturnType<typeof useSectionDay>, 'roster'> & { slot: ClassSlot; roster: Roster; slotLabel: string };

function ClassView({ slot, slotLabel, roster, rosterResource, sessions }: Props) {
  const openClass = useOpenClass(slot, roster, sessions.data?.items);
  const { saved, students, canMark } = openClass;
  const item = useAppSelector((state) => selectSubmitItem(state, openClass.slotKey));
  const [query, setQuery] = useState<string | null>(null);
  const isNarrow = useIsNarrow();
  const [openSheet, setOpenSheet] = useState<'result' | 'history' | null>(null);
  const submit = useSubmitClass(openClass, () => setOpenSheet('result'));
  if (openSheet === 'result' && item?.refusal) setOpenSheet(null);

  const headerText = { title: openClass.sectionLabel, subtitle: `${slotLabel}\n${openClass.subject}`.trim() };
  if (item && isConflict(item) && saved) {
    const header = <NavigationHeader {...headerText} />;
    return (
      <CompareView
        openClass={openClass}
        saved={saved}
        item={item}
        header={header}
        onSubmitted={() => setOpenSheet('result')}
      />
    );
  }

  const searchAction =
    query === null
      ? { icon: Search, label: 'Search', onPress: () => setQuery('') }
      : { icon: SearchX, label: 'Close search', onPress: () => setQuery(null) };
  // A narrow header has room for the section's name and one button, so the search moves into the menu.
  const actions = (
    <>
      {!isNarrow && <IconButton {...searchAction} />}
      <RosterMenu openClass={openClass} sessions={sessions.data?.items ?? []} firstAction={isNarrow && searchAction} />
    </>
  );
  return (
    <Screen
      header={<NavigationHeader {...headerText} actions={actions} />}
      toolbar={
        <>
          <RosterCounters openClass={openClass} />
          {query !== null && (
            <SearchField autoFocus placeholder="Name or admission number" value={query} onChange={setQuery} />
          )}
        </>
      }
      footer={
        canMark &&
        students.length > 0 && <RosterFooter openClass={openClass} isSubmitting={submit.isBusy} onSubmit={submit.run} />
      }
    >
      <RosterList
        openClass={openClass}
        query={query ?? ''}
        onClearQuery={() => setQuery('')}
        refreshes={rosterResource}
        header={
          <RosterNotices
            openClass={openClass}
            loadError={sessions.error}
            onShowHistory={() => setOpenSheet('history')}
          />
        }
      />
      {openSheet === 'result' && <ResultSheet openClass={openClass} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'history' && saved && <HistorySheet saved={saved} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const skeleton = (
  <Column>
    <Row gap="sm">
      {STATUSES.map((status) => (
        <Column key={status} grow>
          <Placeholder width="100%" height={64} radius={radii.button} />
        </Column>
      ))}
    </Row>
    <ListSkeleton rowCount={9} />
  </Column>
);

/** Marks, edits or watches one class. */
export function MarkScreen({ sectionId, date, period }: ClassSlot) {
  const slot = useMemo(() => ({ sectionId, date, period }), [sectionId, date, period]);
  const { roster, rosterResource, sessions } = useSectionDay(sectionId, date);
  const slotLabel = joinDetails(formatRelativeDate(date, useToday()), `Period ${period}`);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = !sessions.data && !sessions.error && !hasTimedOut;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setHasTimedOut(true), SESSIONS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  if (roster && !isWaiting) return <ClassView {...{ slot, slotLabel, roster, rosterResource, sessions }} />;
  return (
    <ScrollScreen header={<NavigationHeader title={roster?.sectionLabel ?? 'Attendance'} subtitle={slotLabel} />}>
      {roster ? (
        skeleton
      ) : (
        <ResourcePlaceholder resource={rosterResource} subject="the class list" skeleton={skeleton} />
      )}
    </ScrollScreen>
  );
}
