import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Notice } from '@/components/feedback/Notice';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useCan, useMe } from '@/core/session/MeContext';

import { CloseAccountSheet, DeleteInstitutionSheet } from './ClosureSheets';
import { ExportSheet } from './ExportSheet';
import { type Fact, FactRow } from './FactRow';

const collectedData: Fact[] = [
  {
    icon: User,
    title: 'Your details',
    text: 'Name, email, phone, role and department, to sign you in and list you for colleagues. Your phone’s name, to show you where you are signed in.',
  },
  {
    icon: ClipboardList,
    title: 'Your work',
    text: 'Tasks, worksheets and leave. Only you, HR and Management see them.',
  },
  {
    icon: MapPin,
    title: 'Your location, if you allow it',
    text: 'Read once when you submit attendance, to show where the class was marked. You, Admin and Management see it. Erased after 180 days.',
  },
  {
    icon: GraduationCap,
    title: 'Students and enquiries',
    text: 'Contact details, marks, attendance and fees, to run the college. Management can erase a former student’s details.',
  },
  { icon: History, title: 'Changes you make', text: 'Who changed what and when, so that mistakes can be traced.' },
];

export function PrivacyScreen() {
  const { institution } = useMe();
  const canExport = useCan('exportInstitution');
  const canDelete = useCan('deleteInstitution');
  const [sheet, setSheet] = useState<'export' | 'closure' | 'deletion'>();
  const closeSheet = () => setSheet(undefined);

  return (
    <ScrollScreen header={<NavigationHeader title="Privacy and data" />}>
      <Notice
        tone="success"
        icon={ShieldCheck}
        message="No ads and no tracking. Your face and fingerprint never leave this phone."
      />
      <SectionHeader title="What is collected and why" />
      <ListGroup>
        {collectedData.map((fact) => (
          <FactRow key={fact.title} {...fact} />
        ))}
      </ListGroup>

      <SectionHeader title="Your choices" />
      <ListGroup>
        {canExport && (
          <ListRow
            title="Export all data"
            subtitle="Spreadsheets in one ZIP file"
            leading={<IconTile icon={Download} />}
            onPress={() => setSheet('export')}
          />
        )}
        <ListRow
          title="Close my account"
          subtitle="You can no longer sign in"
          leading={<IconTile icon={UserX} tone="danger" />}
          onPress={() => setSheet('closure')}
        />
        {canDelete && (
          <ListRow
            title="Delete institution"
            subtitle="Every record and every account"
            leading={<IconTile icon={Trash} tone="danger" />}
            onPress={() => setSheet('deletion')}
          />
        )}
      </ListGroup>

      {sheet === 'export' && <ExportSheet onClose={closeSheet} />}
      {sheet === 'closure' && (
        <CloseAccountSheet
          message={`Your password, your phone number and any unsent work on this phone are deleted. ${institution.name} keeps your name and email on the records you made.`}
          onClose={closeSheet}
        />
      )}
      {sheet === 'deletion' && <DeleteInstitutionSheet name={institution.name} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
