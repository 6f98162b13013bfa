import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Card } from '../base/Card';
import { describeError, isAccessDenied } from '@/core/api/errors';
import { spacing } from '@/tokens/layout';

import { EmptyState } from './EmptyState';

type Props = { title: string; error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ title, error, onRetry, isRetrying }: Props) {
  return (
    <Card style={{ paddingHorizontal: 0, paddingVertical: spacing.xs }}>
      {isAccessDenied(error) ? (
        <EmptyState compact tone="neutral" icon={Lock} title="You can’t open this" message={describeError(error)} />
      ) : (
        <EmptyState
          compact
          tone="danger"
          icon={CloudAlert}
          title={title}
          message={describeError(error)}
          action={{ label: 'Try again', icon: RefreshCw, isBusy: isRetrying, onPress: onRetry }}
        />
      )}
    </Card>
  );
}
