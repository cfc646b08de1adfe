import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/theme/colors';
import { OVERLAY_SPRING } from '@/theme/motion';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
/** Leaves the screen's edge to the system's back gesture. */
const EDGE_WIDTH = 32;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -EDGE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(MAX_DISTANCE, Math.max(0, translationX)));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && offset.get() >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      offset.set(withSpring(0, OVERLAY_SPRING));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        <View aria-hidden className="absolute inset-y-0 -left-9 justify-center">
          <Reply size={22} color={colors.primaryText} />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
