import type { ComponentProps, ReactNode } from 'react';

import { Column, Row } from '../base/Stack';
import { useHasLargeText } from '../layout/useHasLargeText';

import { ProgressRing } from './ProgressRing';

type Props = ComponentProps<typeof ProgressRing> & { children: ReactNode };

/** A ring beside its explanation. With large text, the ring grows and stands above it. */
export function RingSummary({ children, ...ringProps }: Props) {
  if (useHasLargeText())
    return (
      <Column>
        <Row style={{ justifyContent: 'center' }}>
          <ProgressRing {...ringProps} followsTextSize />
        </Row>
        <Column gap="xs">{children}</Column>
      </Column>
    );
  return (
    <Row gap="card">
      <ProgressRing {...ringProps} />
      <Column gap="xs" grow>
        {children}
      </Column>
    </Row>
  );
}
