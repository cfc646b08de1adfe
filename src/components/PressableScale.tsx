import { useState, type ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { triggerHaptic, type HapticEffect } from './triggerHaptic';

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  haptic?: HapticEffect | 'none';
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: dims and shrinks while pressed, with a haptic on release. */
export function PressableScale({
  haptic = 'light',
  pressedScale = 0.97,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = { opacity: 0.8, transform: [{ scale: isMotionReduced ? 1 : pressedScale }] };

  function handlePress(event: GestureResponderEvent): void {
    if (haptic !== 'none') {
      triggerHaptic(haptic);
    }
    onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={[style, isPressed && pressedStyle]}
      onPress={onPress ? handlePress : undefined}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
