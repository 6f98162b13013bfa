import { NoAccessState } from '@/components/feedback/ErrorState';
import { ROLE_FORBIDDEN_MESSAGE } from '@/core/api/errors';

import { NavigationHeader } from './Header';
import { ScrollScreen } from './Screen';

/** Shown in place of a screen that the member may not use. */
export function NoAccessScreen({ message = ROLE_FORBIDDEN_MESSAGE }: { message?: string }) {
  return (
    <ScrollScreen header={<NavigationHeader title="No access" />}>
      <NoAccessState message={message} />
    </ScrollScreen>
  );
}
