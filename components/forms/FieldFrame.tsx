import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';

import { useScrollToField } from './FieldList';

/** The props that every field takes. */
export type FieldProps<Input extends FieldValues, Output> = {
  form: {
    control: Control<Input, unknown, Output>;
    setFocus: (name: FieldPath<Input>) => void;
    submit: () => Promise<void>;
  };
  name: FieldPath<Input>;
  label: string;
  hint?: string;
};

type Props = {
  label: string;
  hint?: string;
  error?: string;
  /** The form's ref for a control without a text input. Focusing it scrolls the field into view. */
  focusRef?: Ref<{ focus: () => void }>;
  children: ReactNode;
};

/** A field's label above its control, with its error or hint below. */
export function FieldFrame({ label, hint, error, focusRef, children }: Props) {
  const frameRef = useRef<View>(null);
  const scrollToField = useScrollToField();
  useImperativeHandle(focusRef, () => ({ focus: () => frameRef.current && scrollToField(frameRef.current) }));
  return (
    <View ref={frameRef} collapsable={false} style={{ gap: 6 }}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <Row style={{ gap: 6 }}>
          <Icon icon={CircleAlert} color="danger" size={15} />
          <AppText role="alert" aria-live="polite" variant="captionStrong" color="danger">
            {error}
          </AppText>
        </Row>
      ) : (
        !!hint && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
