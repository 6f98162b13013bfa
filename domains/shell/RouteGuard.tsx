import type { ReactNode } from 'react';

import { NoAccessScreen } from '@/components/layout/NoAccessScreen';
import { canCall } from '@/core/api/operations';
import { useMe } from '@/core/session/MeContext';

import { routeOperations } from './routeOperations';

/** A navigator's `screenLayout`. It mounts a route's screen only for the roles that may call its operation. */
export function RouteGuard({ routePath, children }: { routePath: string; children: ReactNode }) {
  const { role } = useMe().staff;
  const operation = routeOperations[routePath];
  return operation && canCall(role, operation) ? children : <NoAccessScreen />;
}
