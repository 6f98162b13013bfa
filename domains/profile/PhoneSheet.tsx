import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useToast } from '@/components/overlays/Toast';
import { sendMutation } from '@/core/api/requests';
import { optionalPhoneSchema } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';

const schema = z.object({ phone: optionalPhoneSchema });

export function PhoneSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useAppForm({
    schema,
    defaultValues: { phone: useMe().staff.phone },
    async onSubmit(profileEdit) {
      await dispatch(sendMutation('updateProfile', { profileEdit }));
      onClose();
      showToast({ message: 'Phone saved' });
    },
  });
  return (
    <FormSheet form={form} title="Your phone" submitLabel="Save" onClose={onClose}>
      <TextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="tel"
        hint="Ask HR to change your name, role or department."
        autoFocus
        submits
      />
    </FormSheet>
  );
}
