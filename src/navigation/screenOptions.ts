import { colors } from '@/theme/colors';

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 defaults to a back swipe from anywhere, which conflicts with swipe to reply.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
