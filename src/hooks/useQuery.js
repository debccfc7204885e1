// Reads from the database for a screen, and rereads after writes while that screen has focus.
import { useFocusEffect } from '@react-navigation/native'
import { useMemo, useSyncExternalStore } from 'react'
import { useDatabase } from '../context/DatabaseContext'
import { createQueryStore } from '../database/createQueryStore'

/**
 * Runs queryFunction(database, argument) and returns { data, error, reload }; data is undefined
 * until loaded. Both functions must be module-level and argument a primitive, or the query restarts.
 * updateAfterSale(database, data, soldVariantIds) is an optional cheaper reload after a sale.
 */
export function useQuery(queryFunction, argument, updateAfterSale) {
  const database = useDatabase()
  const store = useMemo(
    () =>
      createQueryStore({
        database,
        load: () => queryFunction(database, argument),
        updateAfterSale: updateAfterSale?.bind(null, database),
      }),
    [database, queryFunction, argument, updateAfterSale],
  )
  useFocusEffect(store.activate)
  const { data, error } = useSyncExternalStore(store.subscribe, store.getState)
  return { data, error, reload: store.reload }
}
