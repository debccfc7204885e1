// One plate to read, with related plates and its neighbours. Route params: plateId.
import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import IconButton from '../../components/IconButton'
import Screen from '../../components/Screen'
import SectionHeader from '../../components/SectionHeader'
import { SPACING } from '../../constants/theme'
import { getPlate, getRelatedPlates, GUIDE_PLATES } from '../../domain/guidePlates'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import PlateArticle from './PlateArticle'
import PlateCard from './PlateCard'

export default function PlateScreen({ navigation, route }) {
  const { plateId } = route.params
  const plate = getPlate(plateId)
  const scrollRef = useRef(null)
  useAnnouncement(plate.title)

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false })
  }, [plateId])

  // Changing the params keeps one Plate on the stack, so Back returns to where reading began.
  function showPlate(nextPlateId) {
    navigation.setParams({ plateId: nextPlateId })
  }

  function renderStepButton(label, icon, targetPlateId) {
    return (
      <IconButton
        variant="outline"
        isRound
        icon={icon}
        label={label}
        isDisabled={getPlate(targetPlateId) === null}
        onPress={() => showPlate(targetPlateId)}
      />
    )
  }

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      title={`Plate ${plateId} of ${GUIDE_PLATES.length}`}
      headerRight={
        <>
          {renderStepButton('Previous plate', 'arrow-left', plateId - 1)}
          {renderStepButton('Next plate', 'arrow-right', plateId + 1)}
        </>
      }
      contentStyle={styles.content}
    >
      <PlateArticle plate={plate} />
      <SectionHeader title="Related plates" />
      {getRelatedPlates(plateId).map((relatedPlate) => (
        <PlateCard
          key={relatedPlate.id}
          plate={relatedPlate}
          onPress={() => showPlate(relatedPlate.id)}
        />
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
})
