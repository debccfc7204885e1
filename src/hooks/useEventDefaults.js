// The currency, denominations and payment labels that a new event starts with.
import { useServices } from '../context/ServicesContext'
import { useSettings } from '../context/SettingsContext'
import { getEventDefaults } from '../domain/eventDefaults'

export function useEventDefaults() {
  const { settings } = useSettings()
  const { getLocale } = useServices()
  return getEventDefaults(settings, getLocale())
}
