import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '@/core/device/services';
import type { AccountData } from '@/core/offline/accountStorage';

export type SessionEndReason = 'signedOut' | 'expired' | 'disabled';

export type SessionState = {
  /** False until the stored credentials have been read. */
  isRestored: boolean;
  credentials: Credentials | null;
  /** Whether the credentials came from storage and not from a password typed in this run. */
  isResumed: boolean;
  endReason: SessionEndReason | null;
};

const initialState: SessionState = { isRestored: false, credentials: null, isResumed: false, endReason: null };

/** The server refused the current token. */
export const sessionRevoked = createAction<'expired' | 'disabled'>('session/revoked');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      _state,
      { payload }: PayloadAction<{ credentials: Credentials; isResumed: boolean; data: AccountData }>,
    ) {
      return { isRestored: true, credentials: payload.credentials, isResumed: payload.isResumed, endReason: null };
    },
    sessionEnded(_state, { payload: endReason }: PayloadAction<SessionEndReason | null>) {
      return { ...initialState, isRestored: true, endReason };
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;

export function selectAccountId(state: { session: SessionState }) {
  return state.session.credentials?.accountId;
}
