import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { InputBox, type InputBoxProps } from '../controls/InputBox';

import { FieldFrame, type FieldProps } from './FieldFrame';

const verbatimInput = { autoCapitalize: 'none', autoCorrect: false } as const;

const inputPropsByKind = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatimInput, keyboardType: 'email-address' },
  phone: { keyboardType: 'phone-pad' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  password: { ...verbatimInput, autoComplete: 'current-password' },
  newPassword: { ...verbatimInput, autoComplete: 'new-password' },
  multiline: { multiline: true, returnKeyType: 'default', submitBehavior: 'newline', onSubmitEditing: undefined },
} satisfies Record<string, TextInputProps>;

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> &
  InputBoxProps & {
    kind?: keyof typeof inputPropsByKind;
    /** The field that the keyboard's Next key focuses. */
    next?: FieldPath<Input>;
    /** Makes the keyboard's Go key submit the form. */
    submits?: boolean;
  };

export function TextField<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, name, label, hint, kind = 'text', next, submits, ...inputProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: inputRef, value, onChange, onBlur } = field;
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  function handleReturnKey() {
    if (next) form.setFocus(next);
    else if (submits) void form.submit();
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        secureTextEntry={isPassword && !isRevealed}
        returnKeyType={next ? 'next' : submits ? 'go' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={handleReturnKey}
        trailing={
          isPassword && (
            <IconButton
              plain
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide text' : 'Show text'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputPropsByKind[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
