// A bottom sheet with a title, scrolling content and an optional pinned footer.
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADII, READABLE_WIDTH, SPACING } from '../constants/theme'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useStyles } from '../hooks/useStyles'
import AppScrollView from './AppScrollView'
import AppText from './AppText'
import IconButton from './IconButton'
import Overlay from './Overlay'
import SlideIn from './SlideIn'

/**
 * Children mount only while isVisible. With isScrollable false the sheet takes its full height and
 * the children fill it unpadded, which suits an AppList.
 */
export default function Sheet({
  isVisible = true,
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  useAnnouncement(isVisible ? title : null)
  if (!isVisible) return null

  const insetStyle = {
    paddingTop: insets.top + SPACING.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }

  return (
    <Overlay onClose={onClose}>
      <View style={[styles.frame, insetStyle]}>
        <SlideIn
          offset={120}
          role="dialog"
          aria-label={title}
          style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="header" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="detail" tone="secondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="x" label="Close" tone="secondary" onPress={onClose} />
          </View>
          {isScrollable ? (
            <AppScrollView contentContainerStyle={[styles.content, contentStyle]}>
              {children}
            </AppScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </View>
    </Overlay>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      ...READABLE_WIDTH,
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.panel,
    },
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      padding: SPACING.sm,
      paddingLeft: SPACING.lg,
    },
    // The top padding aligns the title's first line with the close button.
    titles: { flex: 1, gap: 2, paddingTop: SPACING.sm + 2, paddingBottom: SPACING.sm },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.md,
    },
  })
