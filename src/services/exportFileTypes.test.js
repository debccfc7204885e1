import { sanitizeFileName } from './exportFileTypes'

test.each([
  ['Winter Fair', 'Winter Fair.pdf'],
  ['Winter Fair.pdf', 'Winter Fair.pdf'],
  ['../../Fair 3/5: "Hall B"?', 'Fair 3 5 Hall B.pdf'],
  ['50% off #1\n\u0000', '50 off 1.pdf'],
  ['コミティア 🎨', 'コミティア 🎨.pdf'],
  ['///', 'Alley Desk export.pdf'],
])('sanitizes %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName, 'pdf')).toBe(expected)
})

test('truncates a long name to 200 bytes without splitting a character', () => {
  expect(sanitizeFileName(`a${'🎨'.repeat(100)}`, 'csv')).toBe(`a${'🎨'.repeat(49)}.csv`)
})
