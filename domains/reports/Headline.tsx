import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';

type Props = { label: string; value: string; isLarge?: boolean; onPress: () => void };

/** The main figure of a card, which opens the rows behind it. */
export function Headline({ label, value, isLarge, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={{ flexShrink: 1 }}>
      <Row gap="none">
        <AppText variant="captionStrong" color="muted">
          {label}
        </AppText>
        <Icon icon={ChevronRight} color="muted" size={15} />
      </Row>
      <AppText variant={isLarge ? 'largeTitle' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </Touchable>
  );
}
