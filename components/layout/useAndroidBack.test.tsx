import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

jest.mock('expo-router', () => ({ useFocusEffect: (effect) => require('react').useEffect(effect, [effect]) }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => jest.restoreAllMocks());

test('the back button calls onBack instead of closing the screen', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(onBack));
  const [, handleBackPress] = BackHandler.addEventListener.mock.calls[0];

  const isHandled = handleBackPress();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test('without onBack the back button is left to the navigator', () => {
  renderHook(() => useAndroidBack(undefined));

  expect(BackHandler.addEventListener).not.toHaveBeenCalled();
});
