// Opens the database at launch.
import { useEffect, useState } from 'react'
import { openAppDatabase } from '../database/openAppDatabase'

/** Returns { database, error, retry }. Both database and error are null while it first opens. */
export function useAppDatabase(services) {
  const [state, setState] = useState({ database: null, error: null })
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    openAppDatabase(services).then(
      (database) => setState({ database, error: null }),
      (error) => setState({ database: null, error }),
    )
  }, [services, attemptCount])

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) }
}
