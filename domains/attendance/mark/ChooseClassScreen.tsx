import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { ClassStateBadge, PeriodTile } from '../ClassRow';
import { formatSlotKey, openClassScreen, PERIODS } from '../classSlot';
import { convertItemToClass } from '../dayClasses';
import { selectPrefetch } from '../prefetch';
import { selectSubmitItems } from '../submits';
import { EmptyState } from '@/components/feedback/EmptyState';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { FormSkeleton, ListSkeleton } from '@/components/feedback/Skeleton';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { PickerBox } from '@/components/forms/PickerBox';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { DatePickerSheet } from '@/components/overlays/DatePickerSheet';
import { formatDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';
import { SectionPicker } from '@/domains/sections/SectionPicker';
import { useSection } from '@/domains/sections/useSection';
import { useSectionList } from '@/domains/sections/useSectionList';

import { useSectionDay } from './useSectionDay';

function PeriodList({ sectionId, date }: { sectionId: string; date: string }) {
  const { roster, rosterResource, sessions } = useSectionDay(sectionId, date);
  const items = useAppSelector(selectSubmitItems);
  if (!roster)
    return <ResourcePlaceholder resource={rosterResource} subject="the periods" skeleton={<ListSkeleton />} />;
  return (
    <ListGroup>
      {PERIODS.map((period) => {
        const slot = { sectionId, date, period };
        const saved = sessions.data?.items.find((session) => session.period === period);
        const item = items.find(({ id }) => id === formatSlotKey(slot));
        const savedState = saved ? 'marked' : 'unmarked';
        const state = item ? convertItemToClass(item).state : savedState;
        const subject = saved?.subject ?? roster.periods.find((timetabled) => timetabled.period === period)?.subject;
        return (
          <ListRow
            key={period}
            title={`Period ${period}`}
            subtitle={subject || 'Not on the timetable'}
            leading={<PeriodTile period={period} state={state} />}
            trailing={state === 'unmarked' ? undefined : <ClassStateBadge state={state} />}
            onPress={() => openClassScreen(slot)}
          />
        );
      })}
    </ListGroup>
  );
}

/** Opens any section, date and period. The member's own sections come first and are known offline. */
export function ChooseClassScreen(initial: { sectionId?: string; date?: string }) {
  const today = useToday();
  const sections = useSectionList();
  const ownSections = useAppSelector(selectPrefetch)?.sections ?? [];
  const [chosenId, setChosenId] = useState(initial.sectionId);
  const [date, setDate] = useState(initial.date ?? today);
  const [openPicker, setOpenPicker] = useState<'section' | 'date' | null>(null);

  const chosen = useSection(chosenId);
  const ownChosen = ownSections.find(({ id }) => id === chosenId);
  // There is no default while the getSection request for chosenId is pending or has failed.
  const isChosenMissing = sections.isPaged && chosen.data === undefined;
  const defaultSection = isChosenMissing ? undefined : (ownSections[0] ?? sections.items[0]);
  const section = ownChosen ?? chosen.data ?? defaultSection;
  const closePicker = () => setOpenPicker(null);

  return (
    <ScrollScreen header={<NavigationHeader title="Choose a class" />} refreshes={sections}>
      <OfflineNotice resource={sections} />
      {!section && chosen.data === undefined && (
        <ResourcePlaceholder resource={chosen} subject="the sections" skeleton={<FormSkeleton />} />
      )}
      {!section && chosen.data === null && (
        <EmptyState
          icon={Users}
          title="No sections yet"
          message="Attendance starts once the office has added a section and its students."
          action={{ label: 'Open sections', onPress: () => router.push('/sections') }}
        />
      )}
      {section && (
        <>
          <FieldFrame label="Section">
            <PickerBox
              label="Section"
              text={section.label}
              placeholder="Choose"
              icon={ChevronDown}
              onPress={() => setOpenPicker('section')}
            />
          </FieldFrame>
          <FieldFrame label="Date">
            <PickerBox
              label="Date"
              text={formatDate(date, 'EEEE, d MMMM yyyy')}
              placeholder="Choose"
              icon={Calendar}
              onPress={() => setOpenPicker('date')}
            />
          </FieldFrame>
          <SectionHeader title="Period" />
          <PeriodList sectionId={section.id} date={date} />
          {openPicker === 'section' && (
            <SectionPicker
              title="Section"
              selectedId={section.id}
              leadingOptions={ownSections.map(({ id, label }) => ({ value: id, label, detail: 'Your section' }))}
              describeSection={({ departmentName }) => departmentName}
              onSelect={setChosenId}
              onClose={closePicker}
            />
          )}
          {openPicker === 'date' && (
            <DatePickerSheet title="Date" value={date} maximum={today} onSelect={setDate} onClose={closePicker} />
          )}
        </>
      )}
    </ScrollScreen>
  );
}
