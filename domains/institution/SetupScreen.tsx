import { useEffect, useState } from 'react';

import { Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { sendMutation } from '@/core/api/requests';
import { formatDate } from '@/core/format/dates';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch } from '@/core/store/hooks';
import { SignUpSteps } from '@/domains/auth/SignUpSteps';
import { WelcomeScreen } from '@/domains/auth/WelcomeScreen';
import { useSignOut } from '@/domains/auth/useSignOut';
import { CloseAccountSheet } from '@/domains/privacy/ClosureSheets';

import { DepartmentsField } from './DepartmentsField';
import { RegionFields } from './RegionFields';
import { deriveAcademicYear, institutionMessages, setupSchema } from './institutionRules';
import { readPhoneRegion } from './region';

const DEFAULT_START_MONTH = 6;

const monthOptions = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatDate(`2000-${String(index + 1).padStart(2, '0')}-01`, 'MMMM'),
}));

function useSetupForm() {
  const dispatch = useAppDispatch();
  const [today] = useState(() => new Date());
  const form = useAppForm({
    schema: setupSchema,
    draftKey: 'institutionSetup',
    defaultValues: {
      name: '',
      startMonth: DEFAULT_START_MONTH,
      academicYear: deriveAcademicYear(DEFAULT_START_MONTH, today).name,
      departments: [],
      typedDepartment: '',
      ...readPhoneRegion(),
    },
    errorMessages: institutionMessages,
    onSubmit({ startMonth, ...values }, id) {
      const academicYearStart = deriveAcademicYear(startMonth, today).start;
      return dispatch(sendMutation('createInstitution', { newInstitution: { ...values, id, academicYearStart } }));
    },
  });
  const { subscribe, getFieldState, setValue } = form;

  // The year's name follows its first month until the user types a name.
  useEffect(
    () =>
      subscribe({
        name: 'startMonth',
        formState: { values: true },
        callback({ values }) {
          const { name } = deriveAcademicYear(values.startMonth, today);
          if (name !== values.academicYear && !getFieldState('academicYear').isTouched) setValue('academicYear', name);
        },
      }),
    [subscribe, getFieldState, setValue, today],
  );
  return form;
}

/** Shown in place of the app while the account has no institution. */
export function SetupScreen() {
  const form = useSetupForm();
  const signOut = useSignOut();
  const [isClosing, setIsClosing] = useState(false);
  return (
    <WelcomeScreen
      title="About your college"
      message="You’ll be its Management, and can change all of this later."
      emblem={<SignUpSteps currentStep={3} />}
    >
      <TextField
        form={form}
        name="name"
        label="Institution name"
        kind="name"
        placeholder="e.g. Lakeside College"
        next="typedDepartment"
      />
      <DepartmentsField form={form} />
      <SelectField form={form} name="startMonth" label="The year starts in" options={monthOptions} />
      <TextField form={form} name="academicYear" label="Academic year" />
      <SectionHeader title="Region" />
      <RegionFields form={form} />
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <Button label="Finish setup" isBusy={form.isSubmitting} onPress={form.submit} />
      <Row wrap gap="section" style={{ justifyContent: 'center' }}>
        <Button variant="link" label="Sign out" isBusy={signOut.isBusy} onPress={signOut.run} />
        <Button variant="link" label="Close my account" onPress={() => setIsClosing(true)} />
      </Row>
      {isClosing && (
        <CloseAccountSheet
          message="Your email and password are deleted. You can sign up again later."
          onClose={() => setIsClosing(false)}
        />
      )}
    </WelcomeScreen>
  );
}
