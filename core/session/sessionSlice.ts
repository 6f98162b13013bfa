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
  /** Increases when a session starts or ends, and not when its token is replaced. */
  generation: number;
};

const initialState: SessionState = {
  isRestored: false,
  credentials: null,
  isResumed: false,
  endReason: null,
  generation: 0,
};

/** The server refused the current token. */
export const sessionRevoked = createAction<'expired' | 'disabled'>('session/revoked');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      state,
      {
        payload: { credentials, isResumed },
      }: PayloadAction<{ credentials: Credentials; isResumed: boolean; data: AccountData }>,
    ) {
      return { isRestored: true, credentials, isResumed, endReason: null, generation: state.generation + 1 };
    },
    credentialsReplaced(state, { payload: credentials }: PayloadAction<Credentials>) {
      state.credentials = credentials;
    },
    sessionEnded(state, { payload: endReason }: PayloadAction<SessionEndReason | null>) {
      return { ...initialState, isRestored: true, endReason, generation: state.generation + 1 };
    },
  },
});

export const { sessionStarted, credentialsReplaced, sessionEnded } = sessionSlice.actions;

export function selectAccountId(state: { session: SessionState }) {
  return state.session.credentials?.accountId;
}
