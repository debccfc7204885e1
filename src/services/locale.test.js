import { getLocales } from 'expo-localization'
import { getLocale } from './locale'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))

test('reads the preferred locale', () => {
  getLocales.mockReturnValue([
    { currencyCode: 'JPY', regionCode: 'JP' },
    { currencyCode: 'USD', regionCode: 'US' },
  ])

  expect(getLocale()).toEqual({ currencyCode: 'JPY', regionCode: 'JP' })
})

test('reports missing codes as null', () => {
  getLocales.mockReturnValue([{ languageTag: 'eo' }])

  expect(getLocale()).toEqual({ currencyCode: null, regionCode: null })
})
