// Loads the bundled text and icon fonts.
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold'
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold'
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular'
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium'
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold'
import Feather from '@expo/vector-icons/Feather'
import { useFonts } from 'expo-font'

import { FONT_FAMILIES } from '../constants/theme'

const FONT_SOURCES = {
  [FONT_FAMILIES.displaySemiBold]: Outfit_600SemiBold,
  [FONT_FAMILIES.displayBold]: Outfit_700Bold,
  [FONT_FAMILIES.textRegular]: PlusJakartaSans_400Regular,
  [FONT_FAMILIES.textMedium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.textSemiBold]: PlusJakartaSans_600SemiBold,
  ...Feather.font,
}

/** Returns true once loading has ended. After a load error the app uses the system fonts. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_SOURCES)
  return isLoaded || Boolean(error)
}
