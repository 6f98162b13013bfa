import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Row } from '@/components/base/Stack';
import { IconButton } from '@/components/controls/IconButton';
import { ProgressBar } from '@/components/meters/ProgressBar';
import { useServices } from '@/core/device/ServicesContext';
import { sizes } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { COMPLETE_PROGRESS } from './taskRules';

const STEP = 5;
const THUMB_SIZE = 28;
/** A drag must move this far sideways before it takes the touch from the scroll view. */
const DRAG_THRESHOLD = 4;

export function ProgressSlider({ value, onChange }: { value: number; onChange: (value: number) => void }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);

  function selectValue(rawValue: number) {
    const stepped = Math.min(Math.max(Math.round(rawValue / STEP) * STEP, 0), COMPLETE_PROGRESS);
    if (stepped === value) return;
    haptics.playTick();
    onChange(stepped);
  }

  function selectValueAtTouch({ x: offset }: { x: number }) {
    selectValue(((offset - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * COMPLETE_PROGRESS);
  }

  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).runOnJS(true).onUpdate(selectValueAtTouch),
    Gesture.Tap().runOnJS(true).onEnd(selectValueAtTouch),
  );

  return (
    <Row gap="sm">
      <IconButton icon={Minus} label="Less progress" disabled={value === 0} onPress={() => selectValue(value - STEP)} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Progress"
          aria-valuemin={0}
          aria-valuemax={COMPLETE_PROGRESS}
          aria-valuenow={value}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectValue(value + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            <ProgressBar percentage={value} isAnimated={false} />
            <View style={[styles.thumb, { left: `${value}%` }]} />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon={Plus}
        label="More progress"
        disabled={value === COMPLETE_PROGRESS}
        onPress={() => selectValue(value + STEP)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1, height: sizes.touchTarget },
  track: { flex: 1, justifyContent: 'center', marginHorizontal: THUMB_SIZE / 2, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.primaryFill,
    backgroundColor: colors.onPrimary,
  },
}));
