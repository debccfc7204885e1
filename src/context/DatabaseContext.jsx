// Provides the open database.
import { createContext, useContext } from 'react'

const DatabaseContext = createContext(null)

export function DatabaseProvider({ database, children }) {
  return <DatabaseContext value={database}>{children}</DatabaseContext>
}

export function useDatabase() {
  return useContext(DatabaseContext)
}
