import type { FieldPath } from 'react-hook-form';

import { listOptions } from '@/components/controls/options';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { shiftDays, shiftMonths } from '@/core/format/dates';
import type { AppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import type { StudentDetails } from './schemas';
import { genderLabels } from './wording';

const TYPICAL_AGE_MONTHS = 18 * 12;
const MAX_ADVANCE_DAYS = 366;

type Props<Input extends StudentDetails> = { form: AppForm<Input, Input> };

// TypeScript cannot derive a path of a generic Input from its constraint.
function getPath<Input extends StudentDetails>(name: keyof StudentDetails) {
  return name as FieldPath<Input>;
}

/** Autofill is off: the phone would offer its owner's details, not the student's. */
export function PersonalFields<Input extends StudentDetails>({ form }: Props<Input>) {
  const today = useToday();
  return (
    <>
      <TextField form={form} name={getPath<Input>('name')} label="Full name" kind="name" autoComplete="off" />
      <DateField
        form={form}
        name={getPath<Input>('dob')}
        label="Date of birth"
        maximum={shiftDays(today, -1)}
        initialValue={shiftMonths(today, -TYPICAL_AGE_MONTHS)}
      />
      <ChoiceField form={form} name={getPath<Input>('gender')} label="Gender" options={listOptions(genderLabels)} />
      <TextField
        form={form}
        name={getPath<Input>('phone')}
        label="Phone"
        kind="phone"
        autoComplete="off"
        next={getPath<Input>('email')}
      />
      <TextField
        form={form}
        name={getPath<Input>('email')}
        label="Email (optional)"
        kind="email"
        autoComplete="off"
        next={getPath<Input>('address')}
      />
      <TextField
        form={form}
        name={getPath<Input>('address')}
        label="Address"
        autoCapitalize="words"
        autoComplete="off"
      />
    </>
  );
}

export function GuardianFields<Input extends StudentDetails>({ form }: Props<Input>) {
  return (
    <>
      <TextField
        form={form}
        name={getPath<Input>('guardianName')}
        label="Guardian’s name"
        kind="name"
        autoComplete="off"
        next={getPath<Input>('guardianPhone')}
      />
      <TextField
        form={form}
        name={getPath<Input>('guardianPhone')}
        label="Guardian’s phone"
        kind="phone"
        autoComplete="off"
      />
    </>
  );
}

export function AdmissionDateField<Input extends StudentDetails>({ form, hint }: Props<Input> & { hint: string }) {
  const maximum = shiftDays(useToday(), MAX_ADVANCE_DAYS);
  return (
    <DateField
      form={form}
      name={getPath<Input>('admissionDate')}
      label="Admission date"
      hint={hint}
      maximum={maximum}
    />
  );
}
