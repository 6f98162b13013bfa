import { router, useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ContactActions } from '@/components/controls/ContactActions';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ProfileSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { PersonHeader } from '@/components/layout/PersonHeader';
import { ScrollScreen } from '@/components/layout/Screen';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import type { Staff } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { useCan, useMe } from '@/core/session/MeContext';
import { StaffLeaveCard } from '@/domains/leave/StaffLeaveCard';
import { StaffTasksCard } from '@/domains/tasks/StaffTasksCard';
import { ResetTwoStepSheet } from '@/domains/twoStep/ResetTwoStepSheet';

import { DeactivateSheet } from './DeactivateSheet';
import { StaffStatusBadge } from './StaffRow';
import { StaffSections } from './StaffSections';
import { canManageRole, describePosition } from './staffRules';
import { useStaffActions } from './useStaffActions';

export function StaffProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useResource('getStaff', { id });
  if (profile.data) return <StaffProfile member={profile.data} profile={profile} />;
  return (
    <ScrollScreen header={<NavigationHeader />}>
      <ResourcePlaceholder resource={profile} subject="this profile" skeleton={<ProfileSkeleton />} />
    </ScrollScreen>
  );
}

function StaffProfile({ member, profile }: { member: Staff; profile: Resource<Staff> }) {
  const viewer = useMe().staff;
  const isStaffManager = useCan('updateStaff');
  const { resend, revoke, setActive, signOut } = useStaffActions(member);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const [isResettingTwoStep, setIsResettingTwoStep] = useState(false);
  const canManage = canManageRole(viewer.role, member.role);
  const isSelf = member.id === viewer.id;
  const isInvited = member.active && member.invitationPending;
  const canSignIn = member.active && !member.invitationPending;

  const headerActions = canManage && (
    <>
      <IconButton icon={Pencil} label="Edit profile" onPress={() => router.push(`/staff/${member.id}/edit`)} />
      <ActionMenu
        title={member.name}
        actions={[
          isInvited && {
            label: 'Revoke invitation',
            detail: 'Removes them from the staff list',
            icon: MailX,
            isDestructive: true,
            onPress: revoke.run,
          },
          canSignIn &&
            !isSelf && {
              label: 'Sign out everywhere',
              detail: 'For a lost or stolen phone',
              icon: LogOut,
              onPress: signOut.run,
            },
          member.twoStepEnabled === true &&
            !isSelf && {
              label: 'Reset two-step sign-in',
              detail: 'When they have lost their app and codes',
              icon: ShieldOff,
              onPress: () => setIsResettingTwoStep(true),
            },
          member.active &&
            !isSelf && {
              label: 'Deactivate',
              detail: 'Signs them out and keeps their records',
              icon: UserX,
              isDestructive: true,
              onPress: () => setIsDeactivating(true),
            },
        ]}
      />
    </>
  );
  const footer =
    canManage &&
    ((isInvited && <Button icon={Send} label="Resend invitation" isBusy={resend.isBusy} onPress={resend.run} />) ||
      (!member.active && (
        <Button icon={UserCheck} label="Reactivate" isBusy={setActive.isBusy} onPress={() => setActive.run(true)} />
      )));
  return (
    <ScrollScreen header={<NavigationHeader actions={headerActions} />} footer={footer} refreshes={profile}>
      <OfflineNotice resource={profile} />
      <PersonHeader
        name={member.name}
        subtitle={describePosition(member)}
        badge={<StaffStatusBadge member={member} />}
      />
      {isInvited && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message="They haven’t set a password yet. An invitation link lasts 7 days."
        />
      )}
      {!isSelf && <ContactActions phone={member.phone} email={member.email} />}
      <ListGroup>
        <DetailRow label="Email" value={member.email} />
        <DetailRow label="Work phone" value={member.phone} />
        {canSignIn && isStaffManager && (
          <DetailRow label="Two-step sign-in" value={member.twoStepEnabled ? 'On' : 'Off'} />
        )}
      </ListGroup>
      <StaffSections member={member} />
      {(isStaffManager || isSelf) && (
        <>
          <StaffTasksCard staffId={member.id} />
          <StaffLeaveCard staffId={member.id} />
        </>
      )}
      {isResettingTwoStep && <ResetTwoStepSheet member={member} onClose={() => setIsResettingTwoStep(false)} />}
      {isDeactivating && (
        <DeactivateSheet
          member={member}
          onConfirm={() => setActive.run(false)}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </ScrollScreen>
  );
}
