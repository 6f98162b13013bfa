import { useWindowDimensions } from 'react-native';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { spacing } from '@/tokens/layout';

/** At the default text size. With less room than this, the value moves under its label. */
const MIN_VALUE_WIDTH = 110;

type Props = { label: string; value: string | null | undefined; emptyText?: string };

/** A label and its value, for a ListGroup. */
export function DetailRow({ label, value, emptyText = 'Not recorded' }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      accessible
      align="flex-start"
      wrap
      gap="none"
      style={{ columnGap: spacing.card, paddingHorizontal: spacing.card, paddingVertical: spacing.gap }}
    >
      <AppText color="muted">{label}</AppText>
      <AppText
        selectable
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'muted'}
        align="right"
        style={{ flexGrow: 1, flexBasis: MIN_VALUE_WIDTH * fontScale }}
      >
        {value || emptyText}
      </AppText>
    </Row>
  );
}
