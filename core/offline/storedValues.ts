import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectAccountId, sessionEnded, sessionStarted } from '@/core/session/sessionSlice';
import type { AppThunk } from '@/core/store/store';

import { removeValues, writeValue } from './accountStorage';

/** Creates the reducer and thunks for an account's JSON values that are written to the phone on each change. */
function createStoredValues(area: 'drafts' | 'preferences') {
  const { reducer, actions } = createSlice({
    name: area,
    initialState: {} as Record<string, unknown>,
    reducers: {
      valueSaved(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
        state[payload.key] = payload.value;
      },
      valueRemoved(state, { payload: key }: PayloadAction<string>) {
        delete state[key];
      },
    },
    extraReducers: (builder) =>
      builder.addCase(sessionStarted, (_state, { payload }) => payload.data[area]).addCase(sessionEnded, () => ({})),
  });

  /** The state changes at once; the promise settles when the phone has stored the value. */
  function saveValue(key: string, value: unknown): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
      const accountId = selectAccountId(getState());
      if (!accountId) return;
      dispatch(actions.valueSaved({ key, value }));
      await writeValue(area, accountId, key, value);
    };
  }

  function removeValue(key: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
      const accountId = selectAccountId(getState());
      if (!accountId) return;
      dispatch(actions.valueRemoved(key));
      await removeValues(area, accountId, [key]);
    };
  }

  return { reducer, saveValue, removeValue };
}

/** Input that has not been submitted. */
export const draftValues = createStoredValues('drafts');

/** Choices such as biometric unlock. */
export const preferenceValues = createStoredValues('preferences');
