import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withDelay, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERLAY_EXIT_DURATION_MS, OVERLAY_SPRING } from '@/theme/motion';

const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

export function createDragToCloseGesture(
  dragOffset: SharedValue<number>,
  onClose: () => void,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate((event) => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event, isCompleted) => {
      const shouldClose =
        isCompleted && (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY);
      if (shouldClose) {
        scheduleOnRN(onClose);
      }
      // The offset always resets, because `onClose` may keep the sheet open to ask a question.
      const resetDelayMs = shouldClose ? OVERLAY_EXIT_DURATION_MS : 0;
      dragOffset.set(withDelay(resetDelayMs, withSpring(0, OVERLAY_SPRING)));
    });
}
