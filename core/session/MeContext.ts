import { createContext, use } from 'react';

import type { Institution, Staff } from '@/core/api/generated/endpoints';
import { canCall, type OperationName } from '@/core/api/operations';

export type SignedInMember = { staff: Staff; institution: Institution };

export const MeContext = createContext<SignedInMember | null>(null);

/** The signed-in member and their institution. */
export function useMe(): SignedInMember {
  const me = use(MeContext);
  if (!me) throw new Error('useMe was called outside a signed-in route');
  return me;
}

/** Whether the member's role may call an operation. Controls are hidden with it; the server enforces it. */
export function useCan(name: OperationName) {
  return canCall(useMe().staff.role, name);
}
