// Provides the settings. Children render once they are loaded, so the first frame has the right theme.
import { createContext, useContext, useEffect, useState } from 'react'
import { loadSettings, updateStoredSettings } from '../database/settingsStorage'

const SettingsContext = createContext(null)

export function SettingsProvider({ children }) {
  const [settings, setSettings] = useState(null)

  useEffect(() => {
    loadSettings().then(setSettings)
  }, [])

  /** Stores the changed settings. Rejects, with the settings unchanged, when that fails. */
  async function updateSettings(changes) {
    setSettings(await updateStoredSettings(changes))
  }

  async function reloadSettings() {
    setSettings(await loadSettings())
  }

  if (!settings) return null
  return (
    <SettingsContext value={{ settings, updateSettings, reloadSettings }}>
      {children}
    </SettingsContext>
  )
}

export function useSettings() {
  return useContext(SettingsContext)
}
