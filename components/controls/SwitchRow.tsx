import { Switch, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { sizes } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

type Props = { label: string; detail?: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, detail, value, onChange, disabled }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row style={{ minHeight: sizes.touchTarget }}>
        <Column gap="none" grow>
          <AppText variant="bodyStrong">{label}</AppText>
          {detail && (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          )}
        </Column>
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            thumbColor={colors.onPrimary}
            trackColor={{ true: colors.primaryFill, false: colors.muted }}
          />
        </View>
      </Row>
    </Touchable>
  );
}
