// A plate in a list: its number, topic, title and one sentence.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import HueTile from '../../components/HueTile'
import { SPACING } from '../../constants/theme'
import { getPlateExcerpt } from '../../domain/guideExcerpt'
import HighlightedText from './HighlightedText'
import { getTopic } from './plateTopic'

export default function PlateCard({ plate, matchedTerms = [], onPress }) {
  const { shortName, hue } = getTopic(plate.topic)
  const excerpt = getPlateExcerpt(plate, matchedTerms)

  return (
    <Card
      aria-label={`${plate.title}, plate ${plate.id}, ${plate.topic}`}
      accessibilityHint={excerpt}
      onPress={onPress}
      style={styles.card}
    >
      <HueTile hue={hue} caption="Plate" text={String(plate.id)} />
      <View style={styles.texts}>
        <AppText variant="overline" tone="secondary">
          {shortName}
        </AppText>
        <HighlightedText variant="cardTitle" text={plate.title} matchedTerms={matchedTerms} />
        <HighlightedText
          variant="caption"
          tone="secondary"
          numberOfLines={3}
          text={excerpt}
          matchedTerms={matchedTerms}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
})
