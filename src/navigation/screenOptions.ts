import { colors } from '@/theme/colors';

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
