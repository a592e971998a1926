import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts, type FontSource } from 'expo-font';

import { fontFamilies } from '@/typography';

/** Returns true once loading has ended. A font that fails to load does not block the app. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: DMSans_400Regular,
    [fontFamilies.medium]: DMSans_500Medium,
    [fontFamilies.bold]: DMSans_700Bold,
    [fontFamilies.serif]: Fraunces_600SemiBold,
    ...(MaterialCommunityIcons.font as Record<string, FontSource>),
  });
  return isLoaded || error !== null;
}
