// The bar at the top of a screen: back button, title and actions.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { HEADER_HEIGHT, SPACING } from '../constants/theme'
import AppText from './AppText'
import IconButton from './IconButton'

/** subtitle is a string or an AppText, and right is a node. isRoot gives a large title and no back button. */
export default function ScreenHeader({ title, subtitle, right, isRoot = false, onBack, style }) {
  const navigation = useNavigation()
  return (
    <View style={[styles.header, isRoot && styles.rootHeader, style]}>
      {!isRoot && (
        <IconButton
          icon="chevron-left"
          iconSize={26}
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isRoot ? 'screenTitle' : 'header'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right ? <View style={styles.actions}>{right}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingRight: SPACING.lg,
  },
  rootHeader: { paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: SPACING.sm },
})
