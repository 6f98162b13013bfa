import { useEffect, useState } from 'react';

import { useIsForeground } from '@/core/device/useIsForeground';

/** Reads a phone setting again on each return to the app, because the user can change it in Settings. */
export function useDeviceStatus<Status>(readStatus: () => Promise<Status>) {
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<Status>();
  useEffect(() => {
    if (isForeground) readStatus().then(setStatus, () => setStatus(undefined));
  }, [isForeground, readStatus]);
  return status;
}
