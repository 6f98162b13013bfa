import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { IconTile } from '../base/IconTile';
import { Button } from '../controls/Button';
import { describeError } from '@/core/api/errors';
import { spacing } from '@/tokens/layout';

type Props = { title: string; error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ title, error, onRetry, isRetrying }: Props) {
  return (
    <Card style={{ alignItems: 'center', gap: spacing.sm, paddingVertical: 24 }}>
      <IconTile icon={CloudAlert} tone="danger" />
      <AppText role="alert" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {describeError(error)}
      </AppText>
      <Button compact variant="tinted" icon={RefreshCw} label="Try again" isBusy={isRetrying} onPress={onRetry} />
    </Card>
  );
}
