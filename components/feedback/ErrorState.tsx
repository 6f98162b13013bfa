import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Card } from '../base/Card';
import { describeError } from '@/core/api/errors';
import { spacing } from '@/tokens/layout';

import { EmptyState } from './EmptyState';

type Props = { title: string; error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ title, error, onRetry, isRetrying }: Props) {
  return (
    <Card style={{ paddingHorizontal: 0, paddingVertical: spacing.xs }}>
      <EmptyState
        compact
        tone="danger"
        icon={CloudAlert}
        title={title}
        message={describeError(error)}
        action={{ label: 'Try again', icon: RefreshCw, isBusy: isRetrying, onPress: onRetry }}
      />
    </Card>
  );
}
