// One variant among several: a summary row that expands into its fields.
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Button from '../../../components/Button'
import Card from '../../../components/Card'
import Icon from '../../../components/Icon'
import ListRow from '../../../components/ListRow'
import { SPACING } from '../../../constants/theme'
import { useEvent } from '../../../context/EventContext'
import { parseMoney } from '../../../domain/money'
import { joinDetails } from '../../../domain/text'
import { useStyles } from '../../../hooks/useStyles'
import Thumbnail from '../Thumbnail'
import VariantFields from './VariantFields'
import VariantOptions from './VariantOptions'

/** children render between the main fields and the options. */
export default function VariantCard({ form, variant, onToggle, onDuplicate, onRemove, children }) {
  const styles = useStyles(createStyles)
  const { money } = useEvent()
  const { index, isExpanded } = variant
  const values = useWatch({ control: form.control, name: `variants.${index}` }) ?? variant
  const { label, price, openingQty, isHidden, chipColor, photoId, newPhoto } = values
  const name = label.trim() || `Variant ${index + 1}`
  const { amount, errorCode } = parseMoney(price, money.exponent)

  return (
    <Card style={[styles.card, isExpanded && styles.expandedCard]}>
      <ListRow
        aria-expanded={isExpanded}
        leading={
          <Thumbnail
            name={label.trim() || '?'}
            hue={chipColor}
            photoId={photoId}
            newPhoto={newPhoto}
            size={40}
          />
        }
        title={name}
        subtitle={joinDetails([
          !errorCode && money.formatMoney(amount),
          openingQty && `opening ${openingQty}`,
          isHidden && 'hidden',
        ])}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="secondary" />}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <VariantFields form={form} index={index} hasLabel />
          {children}
          <VariantOptions form={form} variant={variant} hasPhoto />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              size="small"
              icon="copy"
              label="Duplicate"
              aria-label={`Duplicate ${name}`}
              onPress={onDuplicate}
              style={styles.action}
            />
            <Button
              variant="secondary"
              size="small"
              icon="trash-2"
              label="Remove"
              aria-label={`Remove ${name}`}
              onPress={onRemove}
              style={styles.action}
            />
          </View>
        </View>
      )}
    </Card>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { paddingVertical: SPACING.xs },
    expandedCard: { backgroundColor: colors.page },
    fields: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    action: { flexGrow: 1 },
  })
