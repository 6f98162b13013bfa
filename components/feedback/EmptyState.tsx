import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { IconTile } from '../base/IconTile';
import { Column } from '../base/Stack';
import { Button } from '../controls/Button';
import { useIsNarrow } from '../layout/useIsNarrow';
import type { Tone } from '@/tokens/colors';
import { spacing } from '@/tokens/layout';

/** Places the full-size state near the optical centre of a screen. */
const FULL_SIZE_TOP_PADDING = 88;

type Props = {
  icon: LucideIcon;
  /** With `danger`, the title is announced as an alert. */
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; isBusy?: boolean; onPress: () => void };
  /** For a card, a sheet or one section of a screen. */
  compact?: boolean;
  /** Link buttons for further actions. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, action, compact, children }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Column
      gap={compact ? 'gap' : 'screen'}
      style={[styles.state, !compact && !isNarrow && { paddingTop: FULL_SIZE_TOP_PADDING }]}
    >
      <IconTile icon={icon} tone={tone} size={compact ? 52 : 96} />
      <Column gap={compact ? 'xs' : 'sm'} style={styles.text}>
        <AppText role={tone === 'danger' ? 'alert' : 'heading'} variant={compact ? 'heading' : 'figure'} align="center">
          {title}
        </AppText>
        <AppText variant={compact ? 'caption' : 'body'} color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} compact={compact} variant={compact ? 'tinted' : 'primary'} />}
      {children && (
        <Column gap="none" style={styles.links}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const textsByCriteria = {
  search: { message: 'Check the spelling, or try fewer words.', clearLabel: 'Clear search' },
  filters: { message: 'Nothing matches these filters.', clearLabel: 'Clear filters' },
  both: { message: 'Try fewer words or filters.', clearLabel: 'Clear search and filters' },
};

type NoResultsProps = { criteria?: keyof typeof textsByCriteria; onClear?: () => void };

/** For a search or filter that matches nothing. It is compact, so that it stays above an open keyboard. */
export function NoResults({ criteria = 'both', onClear }: NoResultsProps) {
  const { message, clearLabel } = textsByCriteria[criteria];
  return (
    <EmptyState
      compact
      icon={SearchX}
      title="No results"
      message={message}
      action={onClear && { label: clearLabel, onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: spacing.card, paddingVertical: spacing.screen },
  links: { marginTop: -spacing.gap },
  text: { alignSelf: 'stretch', alignItems: 'center' },
});
