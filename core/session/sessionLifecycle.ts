import { baseApi } from '@/core/api/baseApi';
import type { Credentials } from '@/core/device/services';
import { clearCaches, readAccountData } from '@/core/offline/accountStorage';
import type { AppThunk } from '@/core/store/store';

import { sessionEnded, type SessionEndReason, sessionStarted } from './sessionSlice';

/** Resumes the stored session, if there is one. It rejects, and changes nothing, when storage cannot be read. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().session.isRestored) return;
    const credentials = await services.credentialStorage.read();
    const data = credentials && (await readAccountData(credentials.accountId));
    // The background task and the UI can both restore; the later one must not replace newer state.
    if (getState().session.isRestored) return;
    dispatch(credentials && data ? sessionStarted({ credentials, isResumed: true, data }) : sessionEnded(null));
  };
}

/** Stores new credentials and loads that account's drafts and queue. */
export function startSession(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await clearCaches({ exceptAccountId: credentials.accountId });
    await services.credentialStorage.write(credentials);
    const data = await readAccountData(credentials.accountId);
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionStarted({ credentials, isResumed: false, data }));
  };
}

/** Returns to Sign-in. Drafts and the queue stay on the phone for the same account's next session. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(sessionEnded(reason));
    // The reset aborts requests, so it waits until the one that was refused has delivered its own error.
    setTimeout(() => getState().session.credentials || dispatch(baseApi.util.resetApiState()));
    await Promise.all([
      services.credentialStorage.clear(),
      services.documents.deleteCopies(),
      reason !== 'expired' && clearCaches(),
    ]);
  };
}
