// The frame of a screen: safe areas, header, keyboard avoidance, scrolling and a pinned footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { READABLE_WIDTH, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import AppScrollView from './AppScrollView'
import KeyboardAvoider from './KeyboardAvoider'
import ScreenHeader from './ScreenHeader'

/**
 * With title undefined there is no header. Inside a tab the top and bottom insets are left to the event
 * header and the tab bar. With isScrollable the children get the gutter and a 12-point gap; without
 * it they fill the screen unpadded. toolbar and footer are pinned above and below them.
 */
export default function Screen({
  title,
  subtitle,
  headerRight,
  isRoot,
  onBack,
  isScrollable = false,
  isFullWidth = false,
  toolbar,
  footer,
  scrollRef,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined
  const widthStyle = !isFullWidth && READABLE_WIDTH
  const insetStyle = {
    paddingTop: isInsideTab ? 0 : insets.top,
    paddingBottom: isInsideTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }

  return (
    <View style={[styles.screen, insetStyle]}>
      {title !== undefined ? (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          right={headerRight}
          isRoot={isRoot}
          onBack={onBack}
          style={widthStyle}
        />
      ) : null}
      <KeyboardAvoider>
        {toolbar ? <View style={[styles.toolbar, widthStyle]}>{toolbar}</View> : null}
        {isScrollable ? (
          <AppScrollView
            ref={scrollRef}
            style={styles.content}
            contentContainerStyle={[styles.scrollContent, widthStyle, contentStyle]}
          >
            {children}
          </AppScrollView>
        ) : (
          <View style={[styles.content, widthStyle, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, widthStyle]}>{footer}</View> : null}
      </KeyboardAvoider>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    content: { flex: 1 },
    scrollContent: {
      flexGrow: 1,
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.xl,
    },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.md,
    },
  })
