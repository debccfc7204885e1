import { formatCsv } from './csv'

async function formatSingleCell(type, value) {
  const csv = await formatCsv({
    columns: [{ header: 'A', type, getValue: (row) => row }],
    rows: [value],
  })
  return csv.slice('\uFEFFA\r\n'.length, -'\r\n'.length)
}

test('a file has a byte order mark and CRLF line endings', async () => {
  const columns = [
    { header: 'Name', type: 'text', getValue: (row) => row.name },
    { header: 'Qty', type: 'number', getValue: (row) => row.qty },
  ]
  const rows = [{ name: 'Füchse', qty: 0 }, { name: null }]

  expect(await formatCsv({ columns, rows })).toBe('\uFEFFName,Qty\r\nFüchse,0\r\n,\r\n')
})

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+1', "'+1"],
  ['-5.00', "'-5.00"],
  ['@artist', "'@artist"],
  ['\t=1', `"'\t=1"`],
  ["'=1", "''=1"],
  ["'tis", "'tis"],
  ['a;=1', '"a;=1"'],
  ['5" pin, red', '"5"" pin, red"'],
])('the text %j is written as %j', async (text, expected) => {
  expect(await formatSingleCell('text', text)).toBe(expected)
})

test('a negative amount stays a number', async () => {
  expect(await formatSingleCell('number', '-5.00')).toBe('-5.00')
})

test('a number column rejects text, which would not be escaped', async () => {
  await expect(formatSingleCell('number', '=1')).rejects.toThrow('Column "A" has type "number"')
})

test('a long file keeps every row and reports its progress', async () => {
  const rows = Array.from({ length: 625 }, (_, index) => index)
  const columns = [{ header: 'A', type: 'number', getValue: (row) => row }]
  const onProgress = jest.fn()

  const csv = await formatCsv({ columns, rows, onProgress })

  expect(csv).toBe(`\uFEFFA\r\n${rows.join('\r\n')}\r\n`)
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]])
})
