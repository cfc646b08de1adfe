import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

/** Best effort: a device without a haptic engine rejects the call, which is not a failure. */
export function triggerHaptic(effect: HapticEffect): void {
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
