// The key figure of a screen on a HeroCard, with a label above and a note beside it.
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../constants/theme'
import AppText from './AppText'
import FitText from './FitText'
import HeroCard from './HeroCard'
import PressableScale from './PressableScale'

/** The card is a button when onPress is given. */
export default function FigureHero({ label, note, value, tone, caption, children, ...props }) {
  const Container = props.onPress ? PressableScale : View
  return (
    <Container accessible aria-label={[label, value, note, caption].join(', ')} {...props}>
      <HeroCard style={styles.card}>
        <View style={styles.header}>
          <AppText variant="overline" tone="secondary">
            {label}
          </AppText>
          <AppText variant="captionStrong" tone="secondary">
            {note}
          </AppText>
        </View>
        <FitText tone={tone}>{value}</FitText>
        {children}
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      </HeroCard>
    </Container>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
})
