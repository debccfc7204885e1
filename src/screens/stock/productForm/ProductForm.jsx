// The fields and actions of one product.
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '../../../components/AppText'
import Button from '../../../components/Button'
import FormScreen from '../../../components/FormScreen'
import FormTextField from '../../../components/FormTextField'
import GuideLink from '../../../components/GuideLink'
import { LINKED_PLATE_IDS } from '../../../constants/guide'
import { SPACING } from '../../../constants/theme'
import { useEvent } from '../../../context/EventContext'
import { useSnackbar } from '../../../context/SnackbarContext'
import { saveProduct } from '../../../database/productRepository'
import { useAnnouncement } from '../../../hooks/useAnnouncement'
import { useDiscardGuard } from '../../../hooks/useDiscardGuard'
import { useLayout } from '../../../hooks/useLayout'
import { useRecordForm } from '../../../hooks/useRecordForm'
import CategoryField from './CategoryField'
import DeleteProductButton from './DeleteProductButton'
import NewVariantDeal from './NewVariantDeal'
import PhotoButton from './PhotoButton'
import { createProductFormSchema } from './productValues'
import SoleVariantFields from './SoleVariantFields'
import { useVariantList } from './useVariantList'
import VariantList from './VariantList'

/** draft is { id, defaultValues, product, previousName }. A new product has no `product`. */
export default function ProductForm({
  title,
  draft,
  products,
  deals,
  initialVariantId,
  onAddAnother,
}) {
  const { id, defaultValues, product, previousName } = draft
  const { event, money } = useEvent()
  const showSnackbar = useSnackbar()
  const { isLandscapePhone } = useLayout()
  const scrollRef = useRef(null)
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: createProductFormSchema(money),
    defaultValues,
    save: (database, values) => saveProduct(database, event.id, { id, ...values }),
  })
  const { leaveScreen } = useDiscardGuard(isDirty)
  const variantList = useVariantList({ form, storedVariants: product?.variants, initialVariantId })
  const [firstVariant] = variantList.variants
  const hasOneVariant = variantList.variants.length === 1
  const addedMessage = previousName && `Added ${previousName}`
  useAnnouncement(addedMessage)

  async function submitProduct(onSaved) {
    await submit(onSaved)
    variantList.expandInvalidVariants()
  }

  // A new product goes to the end of the list, which can be off screen.
  function leaveAfterSave() {
    leaveScreen()
    if (!product)
      showSnackbar({ message: `Added ${form.getValues('name').trim()}`, tone: 'success' })
  }

  function renderDealNotice({ index, isStored }) {
    if (!product || isStored) return null
    return (
      <NewVariantDeal form={form} index={index} storedVariants={product.variants} deals={deals} />
    )
  }

  const categoryField = <CategoryField form={form} products={products} />
  // In landscape a pinned button and the keyboard together would cover the focused field.
  const addAnotherButton = !product && (
    <Button
      variant="secondary"
      label="Save and add another"
      isDisabled={isSaving}
      onPress={() => submitProduct(() => onAddAnother(form.getValues()))}
    />
  )

  return (
    <FormScreen
      title={title}
      subtitle={
        addedMessage && (
          <AppText variant="captionStrong" tone="positive" numberOfLines={1}>
            {addedMessage}
          </AppText>
        )
      }
      onSave={() => submitProduct(leaveAfterSave)}
      isSaving={isSaving}
      errorMessage={errorMessage}
      scrollRef={scrollRef}
      footer={!isLandscapePhone && addAnotherButton}
    >
      <View style={styles.nameRow}>
        <PhotoButton form={form} subject="product" />
        <FormTextField
          form={form}
          name="name"
          nextName={hasOneVariant ? 'variants.0.price' : 'category'}
          label="Name"
          autoCapitalize="words"
          autoFocus={!product}
          style={styles.name}
        />
      </View>
      {hasOneVariant ? (
        <SoleVariantFields key={firstVariant.id} form={form} variant={firstVariant}>
          {renderDealNotice(firstVariant)}
          {categoryField}
        </SoleVariantFields>
      ) : (
        <>
          {categoryField}
          <VariantList
            form={form}
            variantList={variantList}
            renderNotice={renderDealNotice}
            onScrollTo={(y) => scrollRef.current?.scrollTo({ y })}
          />
        </>
      )}
      <Button
        variant="outline"
        icon="plus"
        label="Add a variant"
        detail={hasOneVariant ? 'size or design' : undefined}
        aria-label="Add a variant"
        onPress={variantList.addVariant}
      />
      {isLandscapePhone && addAnotherButton}
      <GuideLink plateId={LINKED_PLATE_IDS.pricing} label="How to set a price" />
      {product && <DeleteProductButton product={product} onDone={() => leaveScreen()} />}
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  name: { flex: 1 },
})
