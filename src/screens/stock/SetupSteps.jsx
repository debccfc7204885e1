// The three steps from a new event to its first sale.
import { StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import { RADII, SPACING } from '../../constants/theme'
import { useStyles } from '../../hooks/useStyles'

const STEP_NAMES = ['Add stock', 'Count the float', 'Sell']

/** With onPress the card is a button that leads to the step at currentIndex. */
export default function SetupSteps({ currentIndex, onPress }) {
  const styles = useStyles(createStyles)
  return (
    <Card
      accessible
      aria-label={`Next step: ${STEP_NAMES[currentIndex]}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.steps}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={styles.step}>
            <View style={[styles.marker, index === currentIndex && styles.currentMarker]}>
              {index < currentIndex ? (
                <Icon name="check" size={13} tone="positive" />
              ) : (
                <AppText
                  variant="micro"
                  tone={index === currentIndex ? 'onAccent' : 'secondary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant={index === currentIndex ? 'label' : 'caption'}
              tone={index === currentIndex ? 'default' : 'secondary'}
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {onPress ? <Icon name="chevron-right" tone="secondary" /> : null}
    </Card>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    steps: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    step: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 20,
      height: 20,
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    currentMarker: { backgroundColor: colors.accent },
  })
