import frauncesBold from '@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf';
import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interSemibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import interExtrabold from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import { useFonts } from 'expo-font';

import { fontFamilies } from './fontFamilies';

const FONT_ASSETS = {
  [fontFamilies.interRegular]: interRegular,
  [fontFamilies.interSemibold]: interSemibold,
  [fontFamilies.interBold]: interBold,
  [fontFamilies.interExtrabold]: interExtrabold,
  [fontFamilies.cover]: frauncesBold,
};

/** Returns true once loading has settled. After a failure the app renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
