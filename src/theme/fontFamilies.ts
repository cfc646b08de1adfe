/** One family per weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const fontFamilies = {
  interRegular: 'Inter_400Regular',
  interSemibold: 'Inter_600SemiBold',
  interBold: 'Inter_700Bold',
  interExtrabold: 'Inter_800ExtraBold',
  cover: 'Fraunces_700Bold',
} as const;
