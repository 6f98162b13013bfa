import { createContext, type ReactNode, type RefObject, use, useRef } from 'react';
import { AccessibilityInfo, type ScrollView, View } from 'react-native';

import { spacing } from '@/tokens/layout';

const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

/** Returns a function that scrolls `field` to the top of the enclosing FieldList's scroll view. */
export function useScrollToField() {
  return use(ScrollToFieldContext);
}

type Props = { scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>; children: ReactNode };

/** Spaces a form's fields. It must be the first child of the scroll view in `scrollViewRef`. */
export function FieldList({ scrollViewRef, children }: Props) {
  const listRef = useRef<View>(null);

  async function scrollToField(field: View) {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    if (!listRef.current) return;
    field.measureLayout(listRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.card, 0), animated: !isMotionReduced }),
    );
  }

  return (
    <ScrollToFieldContext value={scrollToField}>
      <View ref={listRef} collapsable={false} style={{ flexGrow: 1, gap: spacing.card }}>
        {children}
      </View>
    </ScrollToFieldContext>
  );
}
