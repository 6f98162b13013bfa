import type { ViewStyle } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

/** An equal share of a `<Row wrap>`. With large text the share starts at the content's width, so the row can wrap. */
export function useRowShareStyle(): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: useHasLargeText() ? 'auto' : 0 };
}
