import { screen, within } from '@testing-library/react-native'
import { LIGHT_COLORS } from '../../src/constants/theme'
import { getPlate, getRelatedPlates } from '../../src/domain/guidePlates'
import { createOpenEvent } from '../factories'
import { enterText, press, renderApp, renderEventTab } from '../renderApp'

const SEARCH_LABEL = 'Search the guide'

async function renderGuide(query = '') {
  await renderApp()
  await press('Guide')
  await enterText(SEARCH_LABEL, query)
}

function getPlateName(plateId) {
  return new RegExp(`, plate ${plateId},`)
}

async function renderPlate(plateId) {
  await renderGuide(getPlate(plateId).title)
  await press(getPlateName(plateId))
}

function getPlateHeading(plateId) {
  return screen.getByRole('heading', { name: getPlate(plateId).title })
}

describe('the list', () => {
  test('opens from an event', async () => {
    const { database } = await createOpenEvent()
    await renderEventTab('Stock', { database })

    await press('Guide')

    expect(screen.getByText('90 plates')).toBeOnTheScreen()
  })

  test('highlights the word that a misspelled query matched', async () => {
    await renderGuide('portfolo')

    const card = screen.getByRole('button', { name: getPlateName(2) })
    expect(within(card).getAllByText('portfolio')[0]).toHaveStyle({
      backgroundColor: LIGHT_COLORS.hues.green.fill,
    })
  })

  test('a topic narrows the list to its ten plates', async () => {
    await renderGuide()

    await press('Cash', 'radio')

    expect(screen.getByText('10 of 90 plates')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: getPlateName(61) })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: getPlateName(1) })).toBeNull()
  })

  test('a topic that hides every result offers to search all topics', async () => {
    await renderGuide('counterfeit')
    await press('Pricing', 'radio')
    expect(screen.getByText('Nothing in Pricing')).toBeOnTheScreen()

    await press('Search all topics')

    expect(screen.getByRole('radio', { name: 'All topics' })).toBeChecked()
    expect(screen.getByRole('button', { name: getPlateName(66) })).toBeOnTheScreen()
  })

  test.each(['change', 'pricing', 'packing list', 'theft', 'tax'])(
    'with no results, the suggestion "%s" finds plates',
    async (suggestion) => {
      await renderGuide('xylophone')
      expect(screen.getByText('No plates found')).toBeOnTheScreen()

      await press(suggestion)

      expect(screen.getByText(/^\d+ of 90 plates$/)).toBeOnTheScreen()
    },
  )
})

describe('a plate', () => {
  test('sets paragraphs and list items without their plain-text markers', async () => {
    await renderPlate(1)

    expect(screen.getByText(/^Pick a small show/)).toBeOnTheScreen()
    expect(screen.getByText('how many people carry purchases')).toBeOnTheScreen()
  })

  test('Next and Previous show its neighbours', async () => {
    await renderPlate(61)

    await press('Next plate')
    expect(getPlateHeading(62)).toBeOnTheScreen()

    await press('Previous plate')
    expect(getPlateHeading(61)).toBeOnTheScreen()
  })

  test.each([
    [1, 'Previous plate'],
    [90, 'Next plate'],
  ])('on plate %i, "%s" is disabled', async (plateId, label) => {
    await renderPlate(plateId)

    expect(screen.getByRole('button', { name: label })).toBeDisabled()
  })

  test('opens a related plate', async () => {
    const [relatedPlate] = getRelatedPlates(61)
    await renderPlate(61)

    await press(getPlateName(relatedPlate.id))

    expect(getPlateHeading(relatedPlate.id)).toBeOnTheScreen()
  })

  test('one Back returns to the search after reading several plates', async () => {
    await renderPlate(61)
    await press('Next plate')
    await press(getPlateName(getRelatedPlates(62)[0].id))

    await press('Back')

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue(getPlate(61).title)
  })
})
