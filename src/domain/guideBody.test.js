import { parsePlateBody } from './guideBody'

test('parses paragraphs and both list types in order', () => {
  expect(parsePlateBody('Pack:\n\n- tape\n- clips\n\n1. Count.\n2. Go.')).toEqual([
    { type: 'paragraph', text: 'Pack:' },
    { type: 'bulletList', items: ['tape', 'clips'] },
    { type: 'numberedList', items: ['Count.', 'Go.'] },
  ])
})

test('a paragraph that starts with an amount is not a list', () => {
  expect(parsePlateBody('12.00 is fair.')).toEqual([{ type: 'paragraph', text: '12.00 is fair.' }])
})
