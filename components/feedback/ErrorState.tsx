import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Card } from '../base/Card';
import { describeError, isAccessDenied } from '@/core/api/errors';
import { spacing } from '@/tokens/layout';

import { EmptyState } from './EmptyState';

const cardStyle = { paddingHorizontal: 0, paddingVertical: spacing.xs };

export function NoAccessState({ message }: { message: string }) {
  return (
    <Card style={cardStyle}>
      <EmptyState compact tone="neutral" icon={Lock} title="You can’t open this" message={message} />
    </Card>
  );
}

type Props = { title: string; error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ title, error, onRetry, isRetrying }: Props) {
  if (isAccessDenied(error)) return <NoAccessState message={describeError(error)} />;
  return (
    <Card style={cardStyle}>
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
