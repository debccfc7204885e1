// Says whether a new variant joins a deal that its product is in.
import { useWatch } from 'react-hook-form'

import Notice from '../../../components/Notice'
import { useEvent } from '../../../context/EventContext'
import { parseMoney } from '../../../domain/money'
import { describeDealTiers, getInheritedDealId } from '../../../domain/stock'

/** Renders nothing when none of storedVariants is in a deal. */
export default function NewVariantDeal({ form, index, storedVariants, deals }) {
  const { money } = useEvent()
  const priceText = useWatch({ control: form.control, name: `variants.${index}.price` }) ?? ''
  if (!storedVariants.some((variant) => variant.dealId)) return null

  const dealId = getInheritedDealId(storedVariants, parseMoney(priceText, money.exponent).amount)
  const deal = deals.find(({ id }) => id === dealId)
  return (
    <Notice
      icon="percent"
      message={
        deal
          ? `Joins “${describeDealTiers(deal.tiers, money)}”, like the others at this price.`
          : 'Joins no deal at this price. You can add it in Deals after saving.'
      }
    />
  )
}
