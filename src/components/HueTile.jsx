// A tinted square that leads a row: an icon, an initial, or a caption above a number.
import { StyleSheet, View } from 'react-native'

import { RADII } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import Icon from './Icon'

export default function HueTile({ hue, icon, caption, text, size = 48 }) {
  const { colors } = useTheme()
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { minWidth: size, minHeight: size, backgroundColor: colors.hues[hue].fill },
      ]}
    >
      {icon ? <Icon name={icon} tone={hue} /> : null}
      {caption ? (
        <AppText variant="micro" tone={hue} maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
      {text ? (
        <AppText variant="header" tone={hue} maxFontSizeMultiplier={1.2} style={styles.text}>
          {text}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  caption: { textTransform: 'uppercase' },
  text: { fontSize: 20 },
})
