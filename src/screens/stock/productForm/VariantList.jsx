// The variants of a product that has several. Stored ones mount a page at a time.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '../../../components/Button'
import SectionHeader from '../../../components/SectionHeader'
import { SPACING } from '../../../constants/theme'
import { formatInteger } from '../../../domain/text'
import VariantCard from './VariantCard'

const PAGE_SIZE = 12

/**
 * variantList is the result of useVariantList. renderNotice(variant) renders below a variant's
 * fields. onScrollTo receives an offset in the scroll view.
 */
export default function VariantList({ form, variantList, renderNotice, onScrollTo }) {
  const { variants, scrollTargetId, toggleVariant, duplicateVariant, removeVariant } = variantList
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const visibleVariants = variants.filter(
    ({ index, isExpanded, isStored }) => index < visibleCount || isExpanded || !isStored,
  )
  const unlistedCount = variants.length - visibleVariants.length

  // The cards are direct children of the scroll content, so layout.y is their scroll offset.
  function scrollToCard({ nativeEvent }) {
    variantList.clearScrollTarget()
    onScrollTo(nativeEvent.layout.y - SPACING.sm)
  }

  return (
    <>
      <SectionHeader title={`Variants · ${formatInteger(variants.length)}`} />
      {visibleVariants.map((variant) => (
        <View
          key={variant.id}
          onLayout={(event) => variant.variantId === scrollTargetId && scrollToCard(event)}
          style={styles.card}
        >
          <VariantCard
            form={form}
            variant={variant}
            onToggle={() => toggleVariant(variant.variantId)}
            onDuplicate={() => duplicateVariant(variant.index)}
            onRemove={() => removeVariant(variant.index)}
          >
            {renderNotice(variant)}
          </VariantCard>
        </View>
      ))}
      {unlistedCount > 0 && (
        <Button
          variant="text"
          label="Show more variants"
          detail={`${formatInteger(unlistedCount)} not shown`}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { marginTop: -SPACING.sm },
})
