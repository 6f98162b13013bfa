import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { IconTile } from '../base/IconTile';
import { Column } from '../base/Stack';
import { Button } from '../controls/Button';
import { useIsNarrow } from '../layout/useIsNarrow';
import { spacing } from '@/tokens/layout';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  /** For a card, a sheet or one section of a screen. */
  compact?: boolean;
};

export function EmptyState({ icon, title, message, action, compact }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Column
      gap="sm"
      style={{
        alignItems: 'center',
        paddingHorizontal: spacing.card,
        paddingVertical: compact || isNarrow ? spacing.card : 56,
      }}
    >
      <View style={{ marginBottom: compact ? 0 : spacing.gap }}>
        <IconTile icon={icon} size={compact ? 52 : 96} />
      </View>
      <AppText role="heading" variant={compact ? 'heading' : 'figure'} align="center">
        {title}
      </AppText>
      <AppText variant={compact ? 'caption' : 'body'} color="muted" align="center">
        {message}
      </AppText>
      {action && (
        <View style={{ marginTop: spacing.sm }}>
          <Button {...action} compact={compact} variant={compact ? 'tinted' : 'primary'} />
        </View>
      )}
    </Column>
  );
}

/** For a search or filter that matches nothing. */
export function NoResults({ onClear }: { onClear?: () => void }) {
  return (
    <EmptyState
      compact
      icon={SearchX}
      title="No results"
      message="Check the spelling, or try fewer words or filters."
      action={onClear && { label: 'Clear search and filters', onPress: onClear }}
    />
  );
}
