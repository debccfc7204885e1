// Names the non-cash payment methods, from suggestions or by typing.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_PAYMENT_LABELS } from '../constants/limits'
import { DEFAULT_PAYMENT_LABEL } from '../constants/records'
import { SPACING } from '../constants/theme'
import { paymentLabelSchema, paymentLabelsSchema } from '../domain/schemas/fields'
import AddValueSheet from './AddValueSheet'
import Chip from './Chip'
import Field from './Field'

const LABEL = 'Other ways to pay'
const REGIONAL_SUGGESTIONS_BY_CURRENCY = {
  AUD: ['PayID'],
  BRL: ['Pix'],
  CAD: ['e-Transfer'],
  CHF: ['TWINT'],
  IDR: ['QRIS'],
  INR: ['UPI'],
  JPY: ['PayPay', 'Suica'],
  MYR: ['DuitNow'],
  PHP: ['GCash', 'Maya'],
  PLN: ['BLIK'],
  SEK: ['Swish'],
  SGD: ['PayNow'],
  THB: ['PromptPay'],
  TWD: ['LINE Pay'],
  USD: ['Venmo', 'Cash App', 'Zelle'],
}

/** Selected labels replace the suggestion that they match, so no chip moves when it is pressed. */
function listOptions(currencyCode, labels) {
  const regionalSuggestions = REGIONAL_SUGGESTIONS_BY_CURRENCY[currencyCode] ?? ['Bank transfer']
  const candidates = ['Card', ...regionalSuggestions, 'PayPal', ...labels]
  return [...new Map(candidates.map((label) => [label.toLowerCase(), label])).values()]
}

function describeSelection(labelCount) {
  if (labelCount === 0) {
    return `Pick up to ${MAX_PAYMENT_LABELS}, or leave them off for one ${DEFAULT_PAYMENT_LABEL} button.`
  }
  return `${labelCount} of ${MAX_PAYMENT_LABELS} picked. Each gets its own button and total.`
}

export default function PaymentLabelField({ currencyCode, value, errorMessage, onChange }) {
  const [isAdding, setIsAdding] = useState(false)
  const isFull = value.length >= MAX_PAYMENT_LABELS

  function renderOption(label) {
    const isSelected = value.includes(label)
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        icon={isSelected ? 'check' : 'plus'}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() =>
          onChange(isSelected ? value.filter((other) => other !== label) : [...value, label])
        }
      />
    )
  }

  return (
    <Field label={LABEL} hint={describeSelection(value.length)} errorMessage={errorMessage}>
      <View role="group" aria-label={LABEL} style={styles.options}>
        {listOptions(currencyCode, value).map(renderOption)}
        <Chip
          role="button"
          label="Other…"
          aria-label="Other way to pay"
          isDisabled={isFull}
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && (
        <AddValueSheet
          title="Add a way to pay"
          label="Payment name"
          hint="A label for your records. Alley Desk never charges anyone."
          autoCapitalize="words"
          autoCorrect={false}
          values={value}
          textSchema={paymentLabelSchema}
          listSchema={paymentLabelsSchema}
          onChange={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
})
