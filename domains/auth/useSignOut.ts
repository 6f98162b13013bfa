import { useAction } from '@/components/feedback/useAction';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { sendMutation } from '@/core/api/requests';
import { pluralize } from '@/core/format/text';
import { endSession } from '@/core/session/sessionLifecycle';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import type { AppThunk, RootState } from '@/core/store/store';

/** Signs out on this phone even when the server is unreachable; its session then ends by the idle timeout. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(sendMutation('signOut', undefined)).catch(() => undefined);
    await dispatch(endSession('signedOut'));
  };
}

/** "2 unsent submissions and 1 draft", or '' when there are none. */
function selectUnsentSummary({ queue, drafts }: RootState) {
  const queuedCount = Object.keys(queue.items).length;
  const draftCount = Object.keys(drafts).length;
  return [
    queuedCount > 0 && pluralize(queuedCount, 'unsent submission'),
    draftCount > 0 && pluralize(draftCount, 'draft'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Signs out, after a question when the phone holds unsent work. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentSummary = useAppSelector(selectUnsentSummary);
  return useAction(async () => {
    const question = {
      title: 'Sign out with unsent work?',
      message: `You have ${unsentSummary}. Unsent work stays on this phone, and nobody sees it until you sign in here again.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    };
    if (!unsentSummary || (await confirm(question))) await dispatch(signOut());
  });
}
