import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { IconButton } from '@/components/controls/IconButton';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { NavigationHeader } from '@/components/layout/Header';
import { PersonHeader } from '@/components/layout/PersonHeader';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useResource } from '@/core/api/useResource';
import { joinDetails, roleLabels } from '@/core/format/text';
import { useCan, useMe } from '@/core/session/MeContext';
import { SignOutButton } from '@/domains/auth/SignOutButton';

import { BiometricRow } from './BiometricRow';
import { LocationRow } from './LocationRow';
import { PhoneSheet } from './PhoneSheet';

export function ProfileScreen() {
  const { staff, institution } = useMe();
  const me = useResource('getMe', undefined);
  const canEditSettings = useCan('updateInstitution');
  const [isEditingPhone, setIsEditingPhone] = useState(false);

  return (
    <ScrollScreen refreshes={me} header={<NavigationHeader title="Profile" actions={<SignOutButton />} />}>
      <OfflineNotice resource={me} />
      <PersonHeader name={staff.name} subtitle={joinDetails(roleLabels[staff.role], staff.departmentName)} />
      <ListGroup>
        <ListRow title={staff.email} subtitle="Email" leading={<IconTile icon={Mail} tone="neutral" />} />
        <ListRow
          title={staff.phone || 'No phone number'}
          subtitle="Shown in the staff directory"
          leading={<IconTile icon={Phone} tone="neutral" />}
          action={<IconButton plain icon={Pencil} label="Edit phone" onPress={() => setIsEditingPhone(true)} />}
        />
        <ListRow
          title={institution.name}
          subtitle={`Academic year ${institution.academicYear}`}
          leading={<IconTile icon={Building} tone="neutral" />}
          onPress={canEditSettings ? () => router.push('/settings') : undefined}
        />
      </ListGroup>

      <SectionHeader title="Security" />
      <ListGroup>
        <BiometricRow />
        <ListRow
          title="Two-step sign-in"
          subtitle={staff.twoStepEnabled ? 'On' : 'Off'}
          leading={<IconTile icon={LockKeyhole} />}
          onPress={() => router.push('/profile/two-step')}
        />
        <ListRow
          title="Change password"
          leading={<IconTile icon={KeyRound} />}
          onPress={() => router.push('/profile/password')}
        />
        <ListRow
          title="Signed-in devices"
          leading={<IconTile icon={Smartphone} />}
          onPress={() => router.push('/profile/devices')}
        />
      </ListGroup>

      <SectionHeader title="Privacy" />
      <ListGroup>
        <LocationRow />
        <ListRow
          title="Privacy and data"
          subtitle="What is collected and why"
          leading={<IconTile icon={ShieldCheck} tone="success" />}
          onPress={() => router.push('/privacy')}
        />
      </ListGroup>
      {isEditingPhone && <PhoneSheet onClose={() => setIsEditingPhone(false)} />}
    </ScrollScreen>
  );
}
