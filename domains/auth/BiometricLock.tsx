import type { ReactNode } from 'react';

export function BiometricLock({ children }: { children: ReactNode }) {
  return children;
}
