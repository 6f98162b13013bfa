import { router } from 'expo-router';

import { IconTile } from '@/components/base/IconTile';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useMe } from '@/core/session/MeContext';
import { SignOutButton } from '@/domains/auth/SignOutButton';

import { type Destination, filterByRole } from './destinations';
import { modules } from './modules';

const destinationsByGroup: Record<string, Destination[]> = {
  Teaching: [
    modules.timetable,
    modules.liveBoard,
    modules.attendanceReport,
    modules.corrections,
    modules.marksEntry,
    modules.results,
  ],
  Office: [modules.reports, modules.dayBook, modules.feeStructure, modules.studentImport],
  People: [modules.staff, modules.leave, modules.teamWorksheets, modules.staffReport],
  College: [
    modules.departments,
    modules.sections,
    modules.periods,
    modules.holidays,
    modules.rollover,
    modules.settings,
    modules.audit,
  ],
  You: [modules.profile, modules.privacy],
};

function DestinationGroup({ title, destinations }: { title: string; destinations: Destination[] }) {
  if (destinations.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {destinations.map(({ label, icon, tone, route }) => (
          <ListRow
            key={route}
            title={label}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            onPress={() => router.push(route)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function MoreScreen() {
  const { staff, institution } = useMe();
  return (
    <ScrollScreen header={<NavigationHeader title="More" subtitle={institution.name} actions={<SignOutButton />} />}>
      {Object.entries(destinationsByGroup).map(([title, destinations]) => (
        <DestinationGroup key={title} title={title} destinations={filterByRole(destinations, staff.role)} />
      ))}
    </ScrollScreen>
  );
}
