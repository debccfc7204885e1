// A button that offers the sales, stock and expenses of some events as CSV files.
import { useState } from 'react'

import { createCsvFile } from '../database/exportRepository'
import { useFileExport } from '../hooks/useFileExport'
import Button from './Button'
import MenuSheet from './MenuSheet'

const CSV_EXPORT = { createFile: createCsvFile, fileType: 'csv', noun: 'CSV file' }

const MENU_ITEMS = [
  { kind: 'sales', icon: 'tag', label: 'Sales', description: 'A row for each item in each sale' },
  { kind: 'stock', icon: 'package', label: 'Stock', description: 'Prices, costs and quantities' },
  { kind: 'expenses', icon: 'file-text', label: 'Expenses', description: 'Each cost you logged' },
]

/** title names the menu and starts the file name. Other props pass to Button. */
export default function CsvExportButton({ eventIds, title, ...buttonProps }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { exportFile, isPending } = useFileExport(CSV_EXPORT)

  return (
    <>
      <Button
        label="Export CSV"
        variant="secondary"
        isPending={isPending}
        onPress={() => setIsMenuOpen(true)}
        {...buttonProps}
      />
      <MenuSheet
        isVisible={isMenuOpen}
        title="Export for a spreadsheet"
        subtitle={title}
        onClose={() => setIsMenuOpen(false)}
        items={MENU_ITEMS.map(({ kind, ...item }) => ({
          ...item,
          onPress: () => exportFile({ kind, eventIds, title }),
        }))}
      />
    </>
  )
}
