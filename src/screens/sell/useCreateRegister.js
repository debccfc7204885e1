// Gathers what a sale is priced, settled and recorded with, for real or in a rehearsal.
import { useState } from 'react'
import { useDatabase } from '../../context/DatabaseContext'
import { useEvent } from '../../context/EventContext'
import { indexDealsByVariantId } from '../../domain/cart'
import { suggestFloat } from '../../domain/floatAdvice'
import { createDatabaseRecorder, createRehearsalRecorder } from './recorders'

/**
 * Returns { recorder, drawerCounts, denominations, variantsById, dealsByVariantId, typicalTotal,
 * isRehearsal, hasFloat }. A rehearsal before the opening count uses the suggested float.
 */
export function useCreateRegister(sellData, isRehearsal) {
  const database = useDatabase()
  const { event } = useEvent()
  const [practiceCoins, setPracticeCoins] = useState([])
  const { variants, deals, typicalTotal } = sellData

  const isFloatCounted = event.status !== 'planning'
  const denominations = isRehearsal
    ? [...new Set([...event.denominations, ...practiceCoins])]
    : event.denominations
  const drawerCounts =
    isRehearsal && !isFloatCounted
      ? suggestFloat({ prices: variants.map(({ price }) => price), denominations })
      : sellData.drawerCounts
  const recorder = isRehearsal
    ? createRehearsalRecorder(drawerCounts, (coin) => setPracticeCoins([...practiceCoins, coin]))
    : createDatabaseRecorder(database, event.id)

  return {
    recorder,
    drawerCounts,
    denominations,
    variantsById: new Map(variants.map((variant) => [variant.id, variant])),
    dealsByVariantId: indexDealsByVariantId(deals),
    typicalTotal,
    isRehearsal,
    hasFloat: isFloatCounted || isRehearsal,
  }
}
