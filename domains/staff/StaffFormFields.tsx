import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { listOptions } from '@/components/controls/options';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import type { Role, Staff } from '@/core/api/generated/endpoints';
import { roleLabels } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';
import { DepartmentField } from '@/domains/sections/DepartmentField';

import type { StaffForm } from './staffForm';
import { canManageRole } from './staffRules';

const roleDescriptions: Record<Role, string> = {
  admin: 'Runs the office: enquiries, admissions, fees, marks and timetables.',
  faculty: 'Marks attendance for their sections and reads student records.',
  hr: 'Manages staff, assigns tasks and decides leave. Sees no student records.',
  management: 'Sees every module and report, and manages the institution.',
};

/** `member` is undefined for an invitation. */
export function StaffFormFields({ form, member }: { form: StaffForm; member?: Staff }) {
  const viewer = useMe().staff;
  const role = useWatch({ control: form.control, name: 'role' });
  const isEmailEditable = !member || member.invitationPending;
  return (
    <>
      <TextField form={form} name="name" label="Full name" kind="name" next={isEmailEditable ? 'email' : 'phone'} />
      {isEmailEditable ? (
        <TextField
          form={form}
          name="email"
          label="Email"
          kind="email"
          next="phone"
          hint={member && 'Changing it sends a new invitation.'}
        />
      ) : (
        <FieldFrame label="Email" hint="They sign in with it, so it can’t be changed.">
          <AppText variant="bodyStrong">{member.email}</AppText>
        </FieldFrame>
      )}
      <TextField form={form} name="phone" label="Work phone (optional)" kind="phone" />
      {member?.id === viewer.id ? (
        <FieldFrame label="Role" hint="You can’t change your own role.">
          <AppText variant="bodyStrong">{roleLabels[role]}</AppText>
        </FieldFrame>
      ) : (
        <ChoiceField
          form={form}
          name="role"
          label="Role"
          hint={roleDescriptions[role]}
          options={listOptions(roleLabels).filter((option) => canManageRole(viewer.role, option.value))}
        />
      )}
      <DepartmentField form={form} name="departmentId" label="Department (optional)" clearable />
    </>
  );
}
