import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { Avatar } from '../base/Avatar';
import { Column, Row } from '../base/Stack';
import { spacing } from '@/tokens/layout';

import { useHasLargeText } from './useHasLargeText';

/** A longer name takes smaller type, so it does not push the record off the screen. */
const MAX_SHORT_NAME_LENGTH = 24;

type Props = { name: string; subtitle: string; code?: string; badge?: ReactNode };

/** The top of a student's, enquirer's or member's screen. */
export function PersonHeader({ name, subtitle, code, badge }: Props) {
  const hasLargeText = useHasLargeText();
  const isLongName = name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <Row gap="card" align={isLongName ? 'flex-start' : 'center'}>
      {!hasLargeText && <Avatar name={name} size={64} />}
      <Column gap="none" grow>
        <AppText role="heading" variant={isLongName ? 'heading' : 'figure'}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
        {!!code && (
          <AppText selectable variant="mono" color="muted">
            {code}
          </AppText>
        )}
        {!!badge && <View style={{ marginTop: spacing.xs }}>{badge}</View>}
      </Column>
    </Row>
  );
}
