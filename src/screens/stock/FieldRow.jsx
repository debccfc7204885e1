// Form fields side by side in equal columns. They stack when large text needs the width.
import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SPACING } from '../../constants/theme'

const MIN_COLUMN_WIDTH = 104

export default function FieldRow({ style, children }) {
  const { fontScale } = useWindowDimensions()
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
})
