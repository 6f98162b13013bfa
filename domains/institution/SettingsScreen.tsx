import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/Header';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useToast } from '@/components/overlays/Toast';
import { sendMutation } from '@/core/api/requests';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';

import { RegionFields } from './RegionFields';
import { institutionMessages, settingsSchema } from './institutionRules';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { institution } = useMe();
  const form = useAppForm({
    schema: settingsSchema,
    draftKey: 'institutionSettings',
    defaultValues: { ...institution, attendanceTarget: String(institution.attendanceTarget) },
    errorMessages: institutionMessages,
    errorFields: { academic_year_overlap: 'academicYearStart', academic_years_pkey: 'academicYear' },
    async onSubmit(institutionEdit) {
      await dispatch(sendMutation('updateInstitution', { institutionEdit }));
      showToast({ message: 'Settings saved' });
      goBack();
    },
  });
  return (
    <FormScreen form={form} title="Institution settings" submitLabel="Save settings">
      <TextField form={form} name="name" label="Institution name" kind="name" next="attendanceTarget" />
      <TextField
        form={form}
        name="attendanceTarget"
        label="Attendance target (%)"
        kind="integer"
        hint="Students below it are flagged in reports."
        next="academicYear"
      />
      <SectionHeader title="This academic year" />
      <TextField
        form={form}
        name="academicYear"
        label="Academic year"
        hint="For a new year, use Start the next year, under More."
      />
      <DateField form={form} name="academicYearStart" label="First day" />
      <DateField form={form} name="academicYearEnd" label="Last day" />
      <SectionHeader title="Region" />
      <RegionFields form={form} currencyHint="Changing it converts no saved amounts." />
    </FormScreen>
  );
}
