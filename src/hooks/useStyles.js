// Builds a style sheet once per palette and style factory.
import { useTheme } from '../context/ThemeContext'

const stylesByPalette = new WeakMap()

function getStyles(colors, createStyles) {
  if (!stylesByPalette.has(colors)) stylesByPalette.set(colors, new WeakMap())
  const stylesByFactory = stylesByPalette.get(colors)
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(colors))
  return stylesByFactory.get(createStyles)
}

/** Returns createStyles(colors) for the active palette. */
export function useStyles(createStyles) {
  return getStyles(useTheme().colors, createStyles)
}
