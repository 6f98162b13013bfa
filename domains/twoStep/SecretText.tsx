import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';
import { typography } from '@/tokens/typography';

/** Shows a key or recovery codes, for copying by hand. */
export function SecretText({ text }: { text: string }) {
  const backgroundColor = useColors().neutralTint;
  return (
    <View style={{ backgroundColor, borderRadius: radii.input, padding: spacing.gap }}>
      <AppText
        selectable
        variant="mono"
        align="center"
        style={{ fontSize: typography.caption.fontSize, lineHeight: 26 }}
      >
        {text}
      </AppText>
    </View>
  );
}
