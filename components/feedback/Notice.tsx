import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Button } from '../controls/Button';
import type { Tone } from '@/tokens/colors';
import { radii } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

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
  return (
    <Row gap="sm" style={{ backgroundColor, borderRadius: radii.input, paddingHorizontal: 14 }}>
      <Icon icon={icon} color={tone} size={17} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="captionStrong"
        color={tone}
        style={{ flex: 1, paddingVertical: 11 }}
      >
        {message}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}
