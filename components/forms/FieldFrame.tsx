import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Stack';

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

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A field's label above its control, with its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Props) {
  return (
    <Column style={{ gap: 6 }}>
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
    </Column>
  );
}
