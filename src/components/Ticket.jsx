// The notched ticket: a coloured head, a perforation and a paper body.
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { RADII, SPACING, TICKET_HEAD_COLORS } from '../constants/theme'
import { DarkSurfaceProvider, useTheme } from '../context/ThemeContext'
import { useStyles } from '../hooks/useStyles'

const NOTCH_SIZE = 20
const DASH_HEIGHT = 3

/** tone is 'normal', 'danger' or 'rehearsal'. The head node takes a white-on-colour palette. */
export default function Ticket({ tone = 'normal', head, headStyle, bodyStyle, style, children }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.ticket, style]}>
      <View style={[styles.head, { backgroundColor: colors.ticketHeads[tone] }, headStyle]}>
        <View style={styles.circle} />
        <DarkSurfaceProvider colors={TICKET_HEAD_COLORS}>{head}</DarkSurfaceProvider>
      </View>
      <View aria-hidden style={styles.perforation}>
        <Svg width="100%" height={DASH_HEIGHT}>
          <Line
            x1={0}
            x2="100%"
            y1={DASH_HEIGHT / 2}
            y2={DASH_HEIGHT / 2}
            stroke={colors.ticketBody}
            strokeWidth={DASH_HEIGHT}
            strokeDasharray="6 5"
          />
        </Svg>
        <View style={[styles.notch, styles.leftNotch]} />
        <View style={[styles.notch, styles.rightNotch]} />
      </View>
      <View style={[styles.body, bodyStyle]}>{children}</View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    ticket: { borderRadius: RADII.sheet, overflow: 'hidden' },
    head: { padding: SPACING.lg, overflow: 'hidden' },
    circle: {
      position: 'absolute',
      top: -94,
      right: -44,
      width: 152,
      height: 152,
      borderRadius: RADII.pill,
      backgroundColor: TICKET_HEAD_COLORS.card,
    },
    perforation: { height: DASH_HEIGHT, marginTop: -DASH_HEIGHT, zIndex: 1, pointerEvents: 'none' },
    notch: {
      position: 'absolute',
      top: DASH_HEIGHT - NOTCH_SIZE / 2,
      width: NOTCH_SIZE,
      height: NOTCH_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.page,
    },
    leftNotch: { left: -NOTCH_SIZE / 2 },
    rightNotch: { right: -NOTCH_SIZE / 2 },
    body: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      backgroundColor: colors.ticketBody,
    },
  })
