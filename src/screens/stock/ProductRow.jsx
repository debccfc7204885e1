// The top segment of a product's card. It opens the product form.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import PressableScale from '../../components/PressableScale'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { describeProduct } from './stockText'
import Thumbnail from './Thumbnail'

export default function ProductRow({ product, deal }) {
  const navigation = useNavigation()
  const { money, isClosed } = useEvent()
  const { id, name, photoId, variants } = product
  const details = describeProduct(product, deal, money)

  return (
    <Card style={styles.segment}>
      <PressableScale
        role={isClosed ? 'heading' : 'button'}
        aria-label={isClosed ? name : `Edit ${name}`}
        accessibilityHint={details}
        isDisabled={isClosed}
        pressedScale={0.98}
        onPress={() => navigation.navigate('ProductForm', { productId: id })}
        style={styles.row}
      >
        <Thumbnail name={name} hue={variants[0].chipColor} photoId={photoId} />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{name}</AppText>
          {details ? (
            <AppText variant="caption" tone="secondary">
              {details}
            </AppText>
          ) : null}
        </View>
        {!isClosed && <Icon name="chevron-right" tone="secondary" />}
      </PressableScale>
    </Card>
  )
}

const styles = StyleSheet.create({
  segment: {
    paddingVertical: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
})
