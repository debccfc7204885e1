// The text of a plate: a head in the topic's hue with the title, then paragraphs and lists.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import { FONT_FAMILIES, RADII, SPACING } from '../../constants/theme'
import { useTheme } from '../../context/ThemeContext'
import { parsePlateBody } from '../../domain/guideBody'
import PlateListItem from './PlateListItem'
import { getTopic } from './plateTopic'

export default function PlateArticle({ plate }) {
  const { colors } = useTheme()
  const { hue } = getTopic(plate.topic)

  function renderBlock({ type, text, items }, blockIndex) {
    if (type === 'paragraph') {
      return (
        <AppText key={blockIndex} variant="reading" style={blockIndex === 0 && styles.lead}>
          {text}
        </AppText>
      )
    }
    return (
      <View key={blockIndex} role="list" style={styles.list}>
        {items.map((item, itemIndex) => (
          <PlateListItem
            key={itemIndex}
            text={item}
            number={type === 'numberedList' ? itemIndex + 1 : null}
            hue={hue}
          />
        ))}
      </View>
    )
  }

  return (
    <View style={styles.article}>
      <View style={[styles.head, { backgroundColor: colors.hues[hue].fill }]}>
        <AppText variant="overline" tone={hue}>
          {plate.topic}
        </AppText>
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {plate.title}
        </AppText>
      </View>
      <View style={styles.body}>{parsePlateBody(plate.body).map(renderBlock)}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg + 4, marginBottom: SPACING.md },
  head: { gap: SPACING.sm, padding: SPACING.lg + 4, borderRadius: RADII.sheet },
  title: { fontSize: 27, lineHeight: 32 },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  lead: { fontFamily: FONT_FAMILIES.textSemiBold, fontSize: 17, lineHeight: 26 },
  list: { gap: SPACING.md - 2 },
})
