// The currency, denominations and paymentLabels fields of the event form and the defaults form.
import { useState } from 'react'
import { useController, useFormState } from 'react-hook-form'

import { getCurrency } from '../constants/currencies'
import { createMoneyFormat } from '../domain/moneyFormat'
import CurrencySheet from './CurrencySheet'
import DenominationField from './DenominationField'
import Notice from './Notice'
import PaymentLabelField from './PaymentLabelField'
import SelectField from './SelectField'

const EXAMPLE_PRICE = 1000

function describeCurrencyChange(savedEvent, money) {
  const oldPrice = createMoneyFormat(savedEvent).formatMoney(EXAMPLE_PRICE)
  const newPrice = money.formatMoney(EXAMPLE_PRICE)
  return `${oldPrice} becomes ${newPrice}. Check your prices, deals and expenses after saving.`
}

/** form is the result of useForm. savedEvent and usedDenominations are for editing an event. */
export default function FormPaymentFields({ form, savedEvent, usedDenominations = [] }) {
  const { control } = form
  const { defaultValues, errors } = useFormState({ control })
  const { field: currencyField } = useController({ control, name: 'currency' })
  const { field: denominationsField } = useController({ control, name: 'denominations' })
  const { field: labelsField } = useController({ control, name: 'paymentLabels' })
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false)

  const currency = getCurrency(currencyField.value)
  const keepsSavedCurrency = savedEvent?.currency === currency.code
  const isCurrencyLocked = savedEvent?.status === 'open'
  const money = createMoneyFormat(
    keepsSavedCurrency
      ? savedEvent
      : { currency: currency.code, currencyExponent: currency.exponent },
  )

  function setDenominations(denominations) {
    form.setValue('denominations', denominations, { shouldDirty: true, shouldValidate: true })
  }

  function selectCurrency(code) {
    setIsChoosingCurrency(false)
    if (code === currency.code) return
    currencyField.onChange(code)
    const isInitialCurrency = code === defaultValues.currency
    setDenominations(
      isInitialCurrency ? defaultValues.denominations : getCurrency(code).defaultDenominations,
    )
  }

  return (
    <>
      <SelectField
        label="Currency"
        value={`${currency.name} (${currency.code})`}
        hint={isCurrencyLocked ? 'The currency is fixed once the float is counted in.' : null}
        errorMessage={errors.currency?.message}
        isOpen={isChoosingCurrency}
        isDisabled={isCurrencyLocked}
        onPress={() => setIsChoosingCurrency(true)}
      />
      {savedEvent && !keepsSavedCurrency && (
        <Notice
          tone="warning"
          title="Prices are not converted"
          message={describeCurrencyChange(savedEvent, money)}
        />
      )}
      <DenominationField
        currency={currency}
        money={money}
        value={denominationsField.value}
        lockedDenominations={usedDenominations}
        errorMessage={errors.denominations?.message}
        onChange={setDenominations}
      />
      <PaymentLabelField
        currencyCode={currency.code}
        value={labelsField.value}
        errorMessage={errors.paymentLabels?.message}
        onChange={labelsField.onChange}
      />
      {isChoosingCurrency && (
        <CurrencySheet
          selectedCode={currency.code}
          onSelect={selectCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  )
}
