// FlashList with the gutter, a gap between rows, and settings that suit filtered lists.
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'

// Maintaining the visible position shifts the scroll offset when rows are filtered or prepended.
const VISIBLE_CONTENT_POSITION = { disabled: true }

function getItemId(item) {
  return String(item.id)
}

function RowGap() {
  return <View style={styles.rowGap} />
}

/** Keys rows by item.id. Pass ItemSeparatorComponent={null} for no gap. Props pass to FlashList. */
export default function AppList({ contentContainerStyle, ...listProps }) {
  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={RowGap}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  rowGap: { height: SPACING.sm },
})
