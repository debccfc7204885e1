import { sanitizeFileName } from './exportFileTypes'

test.each([
  ['Winter Fair', 'Winter Fair.pdf'],
  ['Winter Fair.pdf', 'Winter Fair.pdf'],
  ['../Fair 3/5.pdf', 'Fair 3 5.pdf'],
])('sanitizes %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName, 'pdf')).toBe(expected)
})
