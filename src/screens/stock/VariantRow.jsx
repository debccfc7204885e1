// One variant's segment of a product's card. It opens the variant's actions.
import { StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Divider from '../../components/Divider'
import PressableScale from '../../components/PressableScale'
import ProgressBar from '../../components/ProgressBar'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { calculateSellThrough } from '../../domain/metrics'
import { getVariantName, isBelowThreshold } from '../../domain/stock'
import { formatInteger } from '../../domain/text'
import { describeVariantFigures } from './stockText'
import Thumbnail from './Thumbnail'

function getRemainingTone(variant) {
  if (variant.remainingQty < 0) return 'danger'
  return variant.remainingQty === 0 || isBelowThreshold(variant) ? 'warning' : 'default'
}

export default function VariantRow({ variant, hasThumbnail, isLast, onSelect }) {
  const { money, isClosed } = useEvent()
  const { id, label, productName, chipColor, photoId, productPhotoId, isHidden } = variant
  const price = money.formatAmount(variant.price)
  const remainingText = formatInteger(variant.remainingQty)
  const figures = describeVariantFigures(variant, money)

  return (
    <Card style={[styles.segment, isLast ? styles.lastSegment : styles.innerSegment]}>
      <Divider />
      <PressableScale
        aria-label={`${getVariantName(variant)}, ${price}, ${remainingText} left${isHidden ? ', hidden' : ''}`}
        accessibilityHint={figures}
        isDisabled={isClosed}
        pressedScale={0.98}
        onPress={() => onSelect(id)}
        style={styles.content}
      >
        <View style={styles.row}>
          {hasThumbnail && (
            <Thumbnail name={label} hue={chipColor} photoId={photoId ?? productPhotoId} />
          )}
          <View style={styles.texts}>
            <View style={styles.title}>
              <AppText
                variant="bodyStrong"
                tone={isHidden ? 'secondary' : 'default'}
                style={styles.titleText}
              >
                {label === productName ? `${price} each` : `${label} · ${price}`}
              </AppText>
              {isHidden && <Badge label="Hidden" />}
            </View>
            <AppText variant="caption" tone="secondary">
              {figures}
            </AppText>
          </View>
          <View style={styles.remaining}>
            <AppText variant="amount" tone={getRemainingTone(variant)}>
              {remainingText}
            </AppText>
            <AppText variant="caption" tone="secondary">
              left
            </AppText>
          </View>
        </View>
        <ProgressBar ratio={calculateSellThrough(variant)} label="Sold" height={5} />
      </PressableScale>
    </Card>
  )
}

const styles = StyleSheet.create({
  segment: {
    paddingVertical: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  innerSegment: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  lastSegment: { marginBottom: SPACING.md, paddingBottom: SPACING.xs },
  content: { gap: 6, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titleText: { flexShrink: 1 },
  remaining: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
})
