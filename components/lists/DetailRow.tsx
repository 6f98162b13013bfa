import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { spacing } from '@/tokens/layout';

type Props = { label: string; value: string | null | undefined; emptyText?: string };

/** A label and its value, for a ListGroup. */
export function DetailRow({ label, value, emptyText = 'Not recorded' }: Props) {
  return (
    <Row
      accessible
      align="flex-start"
      gap="card"
      style={{ paddingHorizontal: spacing.card, paddingVertical: spacing.gap }}
    >
      <AppText color="muted" style={{ maxWidth: '50%' }}>
        {label}
      </AppText>
      <AppText
        selectable
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'muted'}
        align="right"
        style={{ flex: 1 }}
      >
        {value || emptyText}
      </AppText>
    </Row>
  );
}
