import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/Header';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { useToast } from '@/components/overlays/Toast';
import { type Student, useUpdateStudentMutation } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useAppForm } from '@/core/forms/useAppForm';

import { AdmissionDateField, GuardianFields, PersonalFields } from './StudentFields';
import { editSchema } from './schemas';
import { studentErrorMessages } from './wording';

const TITLE = 'Edit student';

function EditStudentForm({ student }: { student: Student }) {
  const showToast = useToast();
  const [updateStudent] = useUpdateStudentMutation();
  const { id, name, dob, gender, phone, email, address, guardianName, guardianPhone, admissionDate, version } = student;
  const form = useAppForm({
    schema: editSchema,
    defaultValues: {
      name,
      dob: dob ?? '',
      gender,
      phone,
      email,
      address,
      guardianName,
      guardianPhone,
      admissionDate,
      version,
    },
    draftKey: `student:${id}`,
    errorMessages: studentErrorMessages,
    async onSubmit(values) {
      await updateStudent({ id, studentEdit: { ...values, dob: values.dob || undefined } }).unwrap();
      showToast({ message: 'Changes saved' });
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={joinDetails(student.admissionNo, name)} submitLabel="Save changes">
      <PersonalFields form={form} />
      <GuardianFields form={form} />
      <AdmissionDateField form={form} hint="The admission number stays the same." />
    </FormScreen>
  );
}

export function EditStudentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const student = useResource('getStudent', { id });
  if (student.data) return <EditStudentForm student={student.data} />;
  return <PendingScreen title={TITLE} resource={student} subject="this student" />;
}
