import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Logo } from '@/components/base/Logo';
import { Column } from '@/components/base/Stack';
import { FormScrollView } from '@/components/forms/FormScreen';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { sizes, spacing } from '@/tokens/layout';

/** Below this height, space above the emblem would push the main button off the screen. */
const MIN_SPACIOUS_HEIGHT = 700;

type Props = {
  title: string;
  message: string;
  /** Shown above the title. The logo by default. */
  emblem?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of the screens that precede the Dashboard. */
export function WelcomeScreen({ title, message, emblem = <Logo />, onBack, children }: Props) {
  const topSpace = useWindowDimensions().height < MIN_SPACIOUS_HEIGHT ? 0 : sizes.touchTarget;
  return (
    <Screen header={onBack ? <NavigationHeader onBack={onBack} /> : <View style={{ height: topSpace }} />}>
      <FormScrollView>
        {emblem}
        <Column gap="xs" style={{ marginVertical: spacing.sm }}>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
        </Column>
        {children}
      </FormScrollView>
    </Screen>
  );
}
