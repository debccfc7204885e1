// Opens the database at launch.
import { useEffect, useState } from 'react'
import { openAppDatabase } from '../database/openAppDatabase'

const openingsByServices = new WeakMap()

// Android can mount the app again in the same JavaScript runtime. A second open would share the
// native connection under a second queue, and collecting the first handle would close it.
function openDatabaseOnce(services) {
  if (!openingsByServices.has(services)) {
    const opening = openAppDatabase(services).catch((error) => {
      openingsByServices.delete(services)
      throw error
    })
    openingsByServices.set(services, opening)
  }
  return openingsByServices.get(services)
}

/** Returns { database, error, retry }. Both database and error are null while it first opens. */
export function useAppDatabase(services) {
  const [state, setState] = useState({ database: null, error: null })
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    openDatabaseOnce(services).then(
      (database) => setState({ database, error: null }),
      (error) => setState({ database: null, error }),
    )
  }, [services, attemptCount])

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) }
}
