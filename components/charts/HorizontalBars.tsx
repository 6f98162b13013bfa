import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { Button } from '../controls/Button';
import { useHasLargeText } from '../layout/useHasLargeText';
import { ProgressBar } from '../meters/ProgressBar';
import type { ColorName } from '@/tokens/colors';
import { sizes, spacing } from '@/tokens/layout';
import type { TextVariant } from '@/tokens/typography';

import { NoChartData } from './NoChartData';

const COLLAPSED_COUNT = 6;

export type HorizontalBar = {
  key: string;
  label: string;
  value: number;
  /** The value as it is shown. */
  valueText: string;
  /** Muted text under the bar. */
  detail?: string;
  color?: ColorName;
  onPress?: () => void;
};

type Scale = {
  /** The value of a full bar. */
  maximum: number;
  /** Drawn as a tick on each bar. */
  target?: number;
};

type RowProps = Scale & { bar: Omit<HorizontalBar, 'key'>; labelVariant?: TextVariant };

/** One labelled bar, also for use as the row of a list. */
export function HorizontalBarRow({ bar, maximum, target, labelVariant }: RowProps) {
  const { label, value, valueText, detail, color, onPress } = bar;
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible {...(onPress && { onPress })} style={styles.row}>
      <Row spread wrap={hasLargeText} align="flex-start" style={styles.text}>
        <AppText variant={labelVariant} numberOfLines={hasLargeText ? undefined : 2}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={styles.value}>
          {valueText}
        </AppText>
      </Row>
      <ProgressBar
        percentage={(100 * value) / maximum}
        color={color}
        target={target && (100 * target) / maximum}
        isAnimated={false}
      />
      {!!detail && (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      )}
    </Container>
  );
}

type Props = Partial<Scale> & {
  bars: HorizontalBar[];
  /** For `bars` that are the loaded pages of a longer list. */
  paging?: { totalCount: number; hasMore: boolean; isLoadingMore: boolean; loadMore: () => void };
};

/** Labelled bars, scaled to the longest unless `maximum` is given. A long list starts collapsed. */
export function HorizontalBars({ bars, maximum, target, paging }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (bars.length === 0) return <NoChartData />;
  const isCollapsed = !isExpanded && bars.length > COLLAPSED_COUNT + 1;
  const fullValue = maximum ?? (Math.max(...bars.map((bar) => bar.value)) || 1);
  const visibleBars = isCollapsed ? bars.slice(0, COLLAPSED_COUNT) : bars;
  const totalCount = paging?.totalCount ?? bars.length;
  const hasButton = isCollapsed || !!paging?.hasMore;
  return (
    <View style={[styles.list, hasButton && styles.listWithButton]}>
      {visibleBars.map((bar) => (
        <HorizontalBarRow key={bar.key} bar={bar} maximum={fullValue} target={target} />
      ))}
      {hasButton && (
        <Button
          variant="link"
          label={
            totalCount > bars.length ? `Show more (${totalCount - visibleBars.length} left)` : `Show all ${totalCount}`
          }
          isBusy={paging?.isLoadingMore}
          onPress={() => (isCollapsed ? setIsExpanded(true) : paging?.loadMore())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.xs, marginBottom: -2 },
  listWithButton: { marginBottom: -spacing.gap },
  row: { minHeight: sizes.touchTarget, gap: 5, paddingVertical: 6 },
  text: { rowGap: 0 },
  value: { flexShrink: 0 },
});
