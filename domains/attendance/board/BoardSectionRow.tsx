import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import type { BoardClass, BoardSection } from '@/core/api/generated/endpoints';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { describeSection } from './boardText';

const tonesByState = { marked: 'success', waiting: 'warning', upcoming: 'neutral' } as const;

function PeriodCell({ period, state }: Pick<BoardClass, 'period' | 'state'>) {
  const tone = tonesByState[state];
  return (
    <View style={[styles.cell, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {state === 'marked' ? (
        <Icon icon={Check} color={tone} size={13} />
      ) : (
        <AppText variant="badge" color={tone} allowFontScaling={false}>
          {state === 'waiting' ? '!' : period}
        </AppText>
      )}
    </View>
  );
}

type Props = { section: BoardSection; nowMs: number | undefined; onPress: () => void };

export function BoardSectionRow({ section, nowMs, onPress }: Props) {
  const description = describeSection(section, nowMs);
  return (
    <Touchable aria-label={`${section.label}, ${description}`} onPress={onPress} style={styles.row}>
      <Column gap="none" style={styles.text}>
        <AppText variant="bodyStrong">{section.label}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </Column>
      <Row gap="xs">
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
  text: { flexGrow: 1, flexBasis: 120 },
  cell: { width: 22, height: 28, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
});
