import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import type { BoardClass, BoardSection } from '@/core/api/generated/endpoints';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { describeSection } from './wording';

const tonesByState = { marked: 'success', waiting: 'warning', upcoming: 'neutral' } as const;

function PeriodCell({ period, state }: Pick<BoardClass, 'period' | 'state'>) {
  const tone = tonesByState[state];
  const backgroundColor = useColors()[`${tone}Tint`];
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.cell, isNarrow && styles.narrowCell, hasLargeText && styles.wideCell, { backgroundColor }]}>
      {state === 'marked' ? (
        <Icon icon={Check} color={tone} size={13} />
      ) : (
        <AppText variant="badge" color={tone}>
          {state === 'waiting' ? '!' : period}
        </AppText>
      )}
    </View>
  );
}

type Props = { section: BoardSection; nowMs: number | undefined; onPress: () => void };

export function BoardSectionRow({ section, nowMs, onPress }: Props) {
  const hasLargeText = useHasLargeText();
  const description = describeSection(section, nowMs);
  return (
    <Touchable aria-label={`${section.label}, ${description}`} onPress={onPress} style={styles.row}>
      <Column gap="none" style={styles.text}>
        <AppText variant="bodyStrong">{section.label}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </Column>
      <Row gap="none" align="stretch" style={[styles.cells, hasLargeText && styles.wideCells]}>
        {section.classes.map(({ period, state }) => (
          <PeriodCell key={period} period={period} state={state} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flexGrow: 1, flexBasis: 110 },
  cells: { gap: 3 },
  wideCells: { width: '100%' },
  cell: { minWidth: 23, minHeight: 28, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
  narrowCell: { minWidth: 14, borderRadius: 5 },
  wideCell: { flex: 1 },
});
