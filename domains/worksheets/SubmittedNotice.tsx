import Lock from 'lucide-react-native/icons/lock';

import { Notice } from '@/components/feedback/Notice';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { useFormat } from '@/core/format/useFormat';

export function SubmittedNotice({ submittedAt }: { submittedAt: string }) {
  const { formatInstant } = useFormat();
  const separator = useIsNarrow() ? '\n' : ' · ';
  return (
    <Notice tone="success" icon={Lock} message={`Submitted and locked${separator}${formatInstant(submittedAt)}`} />
  );
}
