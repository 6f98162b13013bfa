import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

type Props = {
  text: string;
  /** From the selected point to the chart's right edge. */
  rightOffset: number;
  onPress?: () => void;
};

/** The selected point's value. It is centred on the point until its spacer must shrink to keep it in the chart. */
export function ChartTooltip({ text, rightOffset, onPress }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container {...(onPress && { onPress })} style={styles.target}>
        <View style={styles.bubble} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <AppText variant="badge" color="background">
            {text}
          </AppText>
          {onPress && <Icon icon={ChevronRight} color="background" size={14} />}
        </View>
      </Container>
      <View style={{ flexShrink: 1, width: Math.max(rightOffset - width / 2, 0) }} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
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
