import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/core/store/hooks';

import { preferenceValues } from './storedValues';

/** One of the account's choices on this phone. */
export function usePreference<Value>(key: string) {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector((state) => state.preferences[key] as Value | undefined),
    save: useCallback((value: Value) => dispatch(preferenceValues.saveValue(key, value)), [dispatch, key]),
  };
}
