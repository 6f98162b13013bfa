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
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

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
  const sections = useResource('listSections', undefined);
  const ownSections = useAppSelector(selectPrefetch)?.sections ?? [];
  const [chosenId, setChosenId] = useState(initial.sectionId);
  const [date, setDate] = useState(initial.date ?? today);
  const [openPicker, setOpenPicker] = useState<'section' | 'date' | null>(null);

  const otherSections = sections.data?.items.filter(({ id }) => !ownSections.some((own) => own.id === id)) ?? [];
  const options = [
    ...ownSections.map(({ id, label }) => ({ value: id, label, detail: 'Your section' })),
    ...otherSections.map(({ id, label, departmentName }) => ({ value: id, label, detail: departmentName })),
  ];
  const section = options.find(({ value }) => value === chosenId) ?? options[0];
  const closePicker = () => setOpenPicker(null);

  return (
    <ScrollScreen header={<NavigationHeader title="Choose a class" />} refreshes={sections}>
      <OfflineNotice resource={sections} />
      {!section && !sections.data && (
        <ResourcePlaceholder resource={sections} subject="the sections" skeleton={<FormSkeleton />} />
      )}
      {!section && sections.data && (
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
          <PeriodList sectionId={section.value} date={date} />
          {openPicker === 'section' && (
            <PickerSheet
              title="Section"
              options={options}
              selectedValues={[section.value]}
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
