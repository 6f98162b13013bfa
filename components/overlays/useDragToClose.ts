import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A touch that moves less than this remains a tap. */
const DRAG_THRESHOLD = 10;
const MIN_CLOSING_DISTANCE = 80;
const MIN_CLOSING_VELOCITY = 900;

/** Returns a downward drag gesture that calls `onClose`, and the style of the view that follows it. */
export function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_THRESHOLD)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // `onClose` may keep the sheet open to ask about unsaved input, so the offset always returns to 0.
      offset.set(withTiming(0));
      if (isCompleted && (translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY)) onClose();
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style };
}
