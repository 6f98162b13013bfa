import { type OpenClass, submitDraft } from '../drafts';
import { releaseSubmit } from '../submits';
import { useAction } from '@/components/feedback/useAction';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useServices } from '@/core/device/ServicesContext';
import { usePreference } from '@/core/offline/usePreference';
import { useAppDispatch } from '@/core/store/hooks';

import { readPosition } from './location';

/** Returns a function that resolves with whether the position may be read. It explains why before the first request. */
function useLocationConsent() {
  const { location } = useServices();
  const confirm = useConfirm();
  const wasExplained = usePreference<boolean>('locationExplained');

  return async () => {
    const permission = await location.getPermission();
    if (permission === 'granted' || permission === 'blocked') return permission === 'granted';
    if (permission === 'undetermined' && !wasExplained.value) {
      const isAccepted = await confirm({
        title: 'Record where you marked this class?',
        message:
          'Rostra reads your position once, when you submit attendance. Only you, the office and management can see it, and it is erased after 180 days. Attendance is saved either way.',
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      });
      await wasExplained.save(true);
      if (!isAccepted) return false;
    }
    return (await location.requestPermission()) === 'granted';
  };
}

/** Stores the marks on the phone first, so that no location prompt or wait can lose them. */
export function useSubmitClass(openClass: OpenClass, onStored: () => void) {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const requestConsent = useLocationConsent();

  return useAction(async () => {
    const isHeld = await dispatch(submitDraft(openClass));
    const hasConsent = isHeld && (await requestConsent().catch(() => false));
    onStored();
    if (isHeld) await dispatch(releaseSubmit(openClass.slotKey, hasConsent ? await readPosition(location) : null));
  });
}
