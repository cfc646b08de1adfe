import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticEffect = 'light' | 'medium' | 'selection' | 'success' | 'error';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// On Android the calls above drive the vibrator directly, which expo-haptics advises against.
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  light: Haptics.AndroidHaptics.Virtual_Key,
  medium: Haptics.AndroidHaptics.Long_Press,
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

/** Best effort: a device that lacks the effect rejects the call, which is not a failure. */
export function triggerHaptic(effect: HapticEffect): void {
  const request =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
      : IOS_EFFECTS[effect]();
  void Promise.allSettled([request]);
}
