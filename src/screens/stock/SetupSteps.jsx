// The three steps from a new event to its first sale.
import { Fragment } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import { RADII } from '../../constants/theme'
import { useStyles } from '../../hooks/useStyles'

const STEP_NAMES = ['Add stock', 'Count the float', 'Sell']
// At a font scale of 1. Below it, only the current step shows its name.
const MIN_WIDTH_FOR_ALL_NAMES = 385

/** With onPress the card is a button that leads to the step at currentIndex. */
export default function SetupSteps({ currentIndex, onPress }) {
  const styles = useStyles(createStyles)
  const { width, fontScale } = useWindowDimensions()
  const showsAllNames = width >= MIN_WIDTH_FOR_ALL_NAMES * fontScale

  function renderStep(name, index) {
    const isCurrent = index === currentIndex
    return (
      <Fragment key={name}>
        {index > 0 && <View style={styles.connector} />}
        <View style={[styles.marker, isCurrent && styles.currentMarker]}>
          {index < currentIndex ? (
            <Icon name="check" size={13} tone="positive" />
          ) : (
            <AppText
              variant="micro"
              tone={isCurrent ? 'onAccent' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {index + 1}
            </AppText>
          )}
        </View>
        {(isCurrent || showsAllNames) && (
          <AppText
            variant={isCurrent ? 'label' : 'caption'}
            tone={isCurrent ? 'default' : 'secondary'}
            style={styles.name}
          >
            {name}
          </AppText>
        )}
      </Fragment>
    )
  }

  return (
    <Card
      accessible
      aria-label={`Next step: ${STEP_NAMES[currentIndex]}`}
      onPress={onPress}
      style={styles.card}
    >
      {STEP_NAMES.map(renderStep)}
      {onPress ? <Icon name="chevron-right" tone="secondary" /> : null}
    </Card>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    connector: { flexGrow: 1, height: 1, backgroundColor: colors.track },
    name: { flexShrink: 1 },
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
