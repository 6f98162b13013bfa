import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/core/store/hooks';

import { draftValues, preferenceValues } from './storedValues';

function useStoredValue<Value>({ area, saveValue, removeValue }: typeof draftValues, key: string) {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector((state) => state[area][key] as Value | undefined),
    save: useCallback((value: Value) => dispatch(saveValue(key, value)), [dispatch, saveValue, key]),
    remove: useCallback(() => dispatch(removeValue(key)), [dispatch, removeValue, key]),
  };
}

export function useDraft<Value>(key: string) {
  return useStoredValue<Value>(draftValues, key);
}

export function usePreference<Value>(key: string) {
  return useStoredValue<Value>(preferenceValues, key);
}
