import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { typography } from '@/tokens/typography';

import type { CodeKind } from './twoStepRules';

const inputPropsByKind = {
  authenticator: {
    label: 'Code from your app',
    kind: 'integer',
    autoComplete: 'one-time-code',
    placeholder: '000000',
    style: { fontFamily: typography.mono.fontFamily, fontSize: typography.title.fontSize, letterSpacing: 4 },
  },
  recovery: {
    label: 'Recovery code',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    placeholder: 'XXXXXX-XXXXXX-XXXXXX-XXXXXX',
    style: { fontFamily: typography.mono.fontFamily },
  },
} as const;

type Props<Input extends FieldValues, Output> = Omit<FieldProps<Input, Output>, 'label'> & {
  codeKind: CodeKind;
  autoFocus?: boolean;
  submits?: boolean;
};

export function CodeField<Input extends FieldValues, Output>({ codeKind, ...fieldProps }: Props<Input, Output>) {
  // iOS keeps the keypad of a focused input, so each kind has an input of its own.
  return <TextField key={codeKind} {...inputPropsByKind[codeKind]} {...fieldProps} />;
}
