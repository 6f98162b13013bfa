import { useRef, useState } from 'react';

import { useToast } from '../overlays/Toast';
import { describeError, type ErrorMessages } from '@/core/api/errors';

/** Runs a write that has no form: one at a time, with a busy state, and a toast when it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorMessages?: ErrorMessages,
) {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showToast({ message: describeError(error, errorMessages), tone: 'danger' });
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
