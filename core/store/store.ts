import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { baseApi } from '@/core/api/baseApi';
import { liveSlice } from '@/core/live/liveSlice';
import { cacheSlice, isQueryFulfilled, isQueryRefused, persistResponse, removeResponse } from '@/core/offline/cache';
import { queueSlice } from '@/core/offline/queue/queueSlice';
import { draftValues, preferenceValues } from '@/core/offline/storedValues';
import { endSession } from '@/core/session/sessionLifecycle';
import { sessionRevoked, sessionSlice } from '@/core/session/sessionSlice';

import type { StoreDependencies } from './dependencies';

const rootReducer = combineSlices(baseApi, sessionSlice, cacheSlice, queueSlice, liveSlice, {
  drafts: draftValues.reducer,
  preferences: preferenceValues.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type AppStore = ReturnType<typeof createStore>;

export function createStore(dependencies: StoreDependencies) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: sessionRevoked,
    effect: ({ payload: reason }, { dispatch }) => dispatch(endSession(reason)),
  });
  listeners.startListening({
    matcher: isQueryFulfilled,
    effect: ({ meta, payload }, { dispatch }) =>
      dispatch(persistResponse(meta.arg.endpointName, meta.arg.originalArgs, payload)),
  });
  listeners.startListening({
    matcher: isQueryRefused,
    effect: ({ meta }, { dispatch }) => dispatch(removeResponse(meta.arg.endpointName, meta.arg.originalArgs)),
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on each action, which stalls long lists in development builds.
      getDefaultMiddleware({ thunk: { extraArgument: dependencies }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
