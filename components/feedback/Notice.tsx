import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Button } from '../controls/Button';
import type { Tone } from '@/tokens/colors';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

/** At the default text size. With less room than this for the message, `action` moves under it. */
const MIN_TEXT_WIDTH = 120;

const iconsByTone: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = { message: string; tone?: Tone; icon?: LucideIcon; action?: { label: string; onPress: () => void } };

/** A tinted line of information, with an optional action. */
export function Notice({ message, tone = 'neutral', icon = iconsByTone[tone], action }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" style={{ backgroundColor, borderRadius: radii.input, paddingHorizontal: 14 }}>
      <Icon icon={icon} color={tone} size={17} />
      <Row grow wrap gap="none" style={{ columnGap: spacing.sm }}>
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="captionStrong"
          color={tone}
          style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale, paddingVertical: 11 }}
        >
          {message}
        </AppText>
        {action && <Button variant="link" {...action} />}
      </Row>
    </Row>
  );
}
