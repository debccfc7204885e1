// The selling surface: the chips, with the checkout over their lower edge or beside them.
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { CheckoutProvider } from './CheckoutContext'
import CheckoutDock from './CheckoutDock'
import CheckoutSheets from './CheckoutSheets'
import ChipGrid from './ChipGrid'
import NoStockState from './NoStockState'
import RehearsalBanner from './RehearsalBanner'
import SidePanel from './SidePanel'
import { useCreateRegister } from './useCreateRegister'
import { useSellLayout } from './useSellLayout'

export default function SellSurface({ sellData, store, rehearsal }) {
  const { isWide } = useSellLayout()
  const isRehearsal = rehearsal.store !== null
  const register = useCreateRegister(sellData, isRehearsal)
  const { variantsById } = register

  useEffect(() => {
    store.dispatch({ type: 'stockChanged', variantsById })
  }, [store, variantsById])

  return (
    <CheckoutProvider store={store} register={register}>
      <View style={styles.surface}>
        <View style={styles.main}>
          <RehearsalBanner rehearsal={rehearsal} />
          {sellData.variants.length > 0 ? (
            <ChipGrid
              variants={sellData.variants}
              isRehearsal={isRehearsal}
              onRehearsalChange={rehearsal.setIsOn}
            />
          ) : (
            <NoStockState />
          )}
        </View>
        {isWide ? <SidePanel /> : <CheckoutDock />}
      </View>
      <CheckoutSheets />
    </CheckoutProvider>
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
})
