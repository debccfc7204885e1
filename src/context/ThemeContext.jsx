// Provides the active palette.
import { createContext, useContext } from 'react'
import { useColorScheme } from 'react-native'

import { DARK_COLORS, LIGHT_COLORS } from '../constants/theme'

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false }
const DARK_THEME = { colors: DARK_COLORS, isDark: true }

const ThemeContext = createContext(LIGHT_THEME)

/** mode is 'system', 'light' or 'dark'. */
export function ThemeProvider({ mode = 'system', children }) {
  const systemScheme = useColorScheme()
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark'
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
}

/** Replaces the palette for content on a surface that is dark in both themes. */
export function DarkSurfaceProvider({ colors, children }) {
  return <ThemeContext value={{ colors, isDark: true }}>{children}</ThemeContext>
}

/** Returns { colors, isDark }. */
export function useTheme() {
  return useContext(ThemeContext)
}
