import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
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

type Paging = { totalCount: number; isLoading: boolean; hasFailed: boolean; loadMore: () => void };

/** Shows the state of the bars that have not loaded, so that a partial list never looks complete. */
function UnloadedBars({ count, paging: { isLoading, hasFailed, loadMore } }: { count: number; paging: Paging }) {
  if (!hasFailed || isLoading)
    return <Button variant="link" label={`Show more (${count} left)`} isBusy={isLoading} onPress={loadMore} />;
  const action = { label: 'Try again', onPress: loadMore };
  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={`Couldn’t load ${count} more.`} action={action} />
    </View>
  );
}

type Props = Partial<Scale> & {
  bars: HorizontalBar[];
  /** For `bars` that are the loaded pages of a longer list. */
  paging?: Paging;
};

/** Labelled bars, scaled to the longest unless `maximum` is given. A long list starts collapsed. */
export function HorizontalBars({ bars, maximum, target, paging }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (bars.length === 0) return <NoChartData />;
  const isCollapsed = !isExpanded && bars.length > COLLAPSED_COUNT + 1;
  const fullValue = maximum ?? (Math.max(...bars.map((bar) => bar.value)) || 1);
  const visibleBars = isCollapsed ? bars.slice(0, COLLAPSED_COUNT) : bars;
  const totalCount = paging?.totalCount ?? bars.length;
  const hiddenCount = totalCount - visibleBars.length;
  return (
    <View style={[styles.list, hiddenCount > 0 && styles.listWithButton]}>
      {visibleBars.map((bar) => (
        <HorizontalBarRow key={bar.key} bar={bar} maximum={fullValue} target={target} />
      ))}
      {isCollapsed ? (
        <Button
          variant="link"
          label={totalCount > bars.length ? `Show more (${hiddenCount} left)` : `Show all ${totalCount}`}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        paging && hiddenCount > 0 && <UnloadedBars count={hiddenCount} paging={paging} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.xs, marginBottom: -2 },
  listWithButton: { marginBottom: -spacing.gap },
  notice: { paddingVertical: spacing.gap },
  row: { minHeight: sizes.touchTarget, gap: 5, paddingVertical: 6 },
  text: { rowGap: 0 },
  value: { flexShrink: 0 },
});
