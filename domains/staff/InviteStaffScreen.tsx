import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/Header';
import { useInviteStaffMutation } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';

import { StaffFormFields } from './StaffFormFields';
import { staffErrorFields, staffErrorMessages, staffSchema } from './staffForm';

export function InviteStaffScreen() {
  const showCreatedToast = useCreatedToast();
  const [inviteStaff] = useInviteStaffMutation();
  const form = useAppForm({
    schema: staffSchema,
    defaultValues: { name: '', email: '', phone: '', role: 'faculty', departmentId: '' },
    draftKey: 'staff.invite',
    errorMessages: staffErrorMessages,
    errorFields: staffErrorFields,
    async onSubmit(values, id) {
      const newStaff = { ...values, id };
      const member = await inviteStaff({ newStaff }).unwrap();
      showCreatedToast(`Invitation sent to ${member.email}`, newStaff, member);
      goBack();
    },
  });
  return (
    <FormScreen form={form} title="Invite staff" subtitle="The emailed link lasts 7 days" submitLabel="Send invitation">
      <StaffFormFields form={form} />
    </FormScreen>
  );
}
