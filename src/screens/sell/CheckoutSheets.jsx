// Shows the sheet that the checkout state names.
import CartSheet from './CartSheet'
import { useCheckoutState, useCheckoutStore, usePricedCart, useRegister } from './CheckoutContext'
import CustomItemSheet from './CustomItemSheet'
import PiecesSheet from './PiecesSheet'
import TypedTotalSheet from './TypedTotalSheet'
import { useLastSaleActions } from './useLastSaleActions'
import { useTenderActions } from './useTenderActions'

const SHEETS_BY_NAME = {
  cart: CartSheet,
  customItem: CustomItemSheet,
  typedTotal: TypedTotalSheet,
  severalBills: SeveralBillsSheet,
  manualChange: ManualChangeSheet,
  editBills: EditBillsSheet,
}

export default function CheckoutSheets() {
  const { dispatch } = useCheckoutStore()
  const OpenSheet = SHEETS_BY_NAME[useCheckoutState((state) => state.sheetName)]
  return OpenSheet ? <OpenSheet onClose={() => dispatch({ type: 'sheetClosed' })} /> : null
}

function CartPaymentSheet(sheetProps) {
  const { totals } = usePricedCart()
  const { drawerCounts } = useRegister()
  const { confirmPayment } = useTenderActions()
  const tenderedCounts = useCheckoutState((state) => state.tender.tenderedCounts)
  return (
    <PiecesSheet
      total={totals.total}
      drawerCounts={drawerCounts}
      initialPayment={{ tenderedCounts }}
      onSave={async (payment) => confirmPayment(payment)}
      {...sheetProps}
    />
  )
}

function SeveralBillsSheet({ onClose }) {
  return (
    <CartPaymentSheet title="Bills and coins" saveLabel="Confirm" allowsPartial onClose={onClose} />
  )
}

function ManualChangeSheet({ onClose }) {
  return (
    <CartPaymentSheet
      title="Change given manually"
      saveLabel="Record sale"
      initialSide="change"
      onClose={onClose}
    />
  )
}

function EditBillsSheet({ onClose }) {
  const lastSale = useCheckoutState((state) => state.lastSale)
  const { updatePayment } = useLastSaleActions(lastSale)
  const { total, tenderedCounts, paymentLabel, changeCounts, tip } = lastSale.sale
  return (
    <PiecesSheet
      title="Edit bills"
      saveLabel="Save"
      total={total}
      drawerCounts={lastSale.drawerCounts}
      initialPayment={{ tenderedCounts, paymentLabel, changeCounts: tip > 0 ? null : changeCounts }}
      onSave={updatePayment}
      onClose={onClose}
    />
  )
}
