import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';


import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

type Props = {
  text: string;
  /** 0 at the left edge to 1 at the right. */
  position: number;
  onPress?: () => void;
};

/** The selected point's value. Its spacers share the free width, so it never leaves the chart. */
export function ChartTooltip({ text, position, onPress }: Props) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <Container {...(onPress && { onPress })} style={styles.target}>
        <View style={styles.bubble}>
          <AppText variant="badge" color="background" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {text}
          </AppText>
          {onPress && <Icon icon={ChevronRight} color="background" size={14} />}
        </View>
      </Container>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.small,
    backgroundColor: colors.text,
  },
}));
