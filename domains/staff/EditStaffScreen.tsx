import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/Header';
import { NoAccessScreen } from '@/components/layout/NoAccessScreen';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { useToast } from '@/components/overlays/Toast';
import { type Staff, useUpdateStaffMutation } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';

import { StaffFormFields } from './StaffFormFields';
import { staffErrorFields, staffErrorMessages, staffSchema } from './staffForm';
import { canManageRole } from './staffRules';

const TITLE = 'Edit profile';

export function EditStaffScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useResource('getStaff', { id });
  const viewer = useMe().staff;
  if (!member.data) return <PendingScreen title={TITLE} resource={member} subject="this profile" />;
  if (!canManageRole(viewer.role, member.data.role))
    return <NoAccessScreen message="Only Management can change a Management account." />;
  return <EditStaffForm member={member.data} />;
}

function EditStaffForm({ member }: { member: Staff }) {
  const showToast = useToast();
  const [updateStaff] = useUpdateStaffMutation();
  const { id, name, email, phone, role, departmentId, version } = member;
  const form = useAppForm({
    schema: staffSchema,
    defaultValues: { name, email, phone, role, departmentId: departmentId ?? '', version },
    draftKey: `staff.edit.${id}`,
    errorMessages: staffErrorMessages,
    errorFields: staffErrorFields,
    async onSubmit(staffEdit) {
      await updateStaff({ id, staffEdit }).unwrap();
      showToast({ message: 'Profile saved' });
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={name} submitLabel="Save changes">
      <StaffFormFields form={form} member={member} />
    </FormScreen>
  );
}
