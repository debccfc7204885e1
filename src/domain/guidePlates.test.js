import { GUIDE_TOPICS, LINKED_PLATE_IDS } from '../constants/guide'
import { parsePlateBody } from './guideBody'
import { getPlate, getRelatedPlates, GUIDE_PLATES } from './guidePlates'

test('ids run from 1 to 90', () => {
  expect(GUIDE_PLATES.map(({ id }) => id)).toEqual(
    Array.from({ length: 90 }, (_, index) => index + 1),
  )
})

test('each topic has ten consecutive plates', () => {
  expect(GUIDE_PLATES.map(({ topic }) => topic)).toEqual(
    GUIDE_TOPICS.flatMap(({ name }) => Array(10).fill(name)),
  )
})

test('titles are unique', () => {
  expect(new Set(GUIDE_PLATES.map(({ title }) => title.toLowerCase())).size).toBe(90)
})

describe.each(GUIDE_PLATES)('plate $id', (plate) => {
  test('has a short title and keywords', () => {
    expect(plate).toEqual({
      id: expect.any(Number),
      title: expect.stringMatching(/^.{10,45}$/),
      topic: expect.any(String),
      body: expect.any(String),
      keywords: expect.arrayContaining([expect.any(String)]),
    })
  })

  test('has 90 to 180 words', () => {
    const wordCount = plate.body.split(/\s+/).length
    expect(wordCount).toBeGreaterThanOrEqual(90)
    expect(wordCount).toBeLessThanOrEqual(180)
  })

  test('opens with a paragraph and has no malformed list', () => {
    const blocks = parsePlateBody(plate.body)
    expect(blocks[0].type).toBe('paragraph')
    expect(blocks.filter(({ text }) => text?.includes('\n'))).toEqual([])
  })

  test('is related to three other plates', () => {
    const relatedIds = getRelatedPlates(plate.id).map(({ id }) => id)
    expect(new Set(relatedIds).size).toBe(3)
    expect(relatedIds).not.toContain(plate.id)
  })
})

test.each([
  ['floatCount', 'How much change to bring'],
  ['pricing', 'How to set a price'],
  ['closeout', 'Closing out: count and reconcile'],
])('the %s link opens "%s"', (linkName, expectedTitle) => {
  expect(getPlate(LINKED_PLATE_IDS[linkName]).title).toBe(expectedTitle)
})

test('an unknown id has no plate and no related plates', () => {
  expect(getPlate(91)).toBeNull()
  expect(getRelatedPlates(91)).toEqual([])
})
