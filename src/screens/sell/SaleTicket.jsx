// The ticket that shows one large amount: a result, a shortfall or a sale that failed to save.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import FitText from '../../components/FitText'
import Ticket from '../../components/Ticket'
import { SPACING } from '../../constants/theme'
import { useLayout } from '../../hooks/useLayout'

const COMPACT_FONT_SIZE = 36

/** heading is the row above the amount. suffix is a word after the amount. */
export default function SaleTicket({ tone, heading, amountText, suffix, detail, style, children }) {
  const { isShort } = useLayout()
  const head = (
    <>
      <View style={styles.heading}>{heading}</View>
      <View style={styles.figures}>
        <View style={styles.amount}>
          <FitText variant="display" fontSize={suffix || isShort ? COMPACT_FONT_SIZE : undefined}>
            {amountText}
          </FitText>
          {suffix ? (
            <AppText variant="header" style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null}
        </View>
        <AppText variant="captionStrong" align="right" style={styles.detail}>
          {detail}
        </AppText>
      </View>
    </>
  )
  return (
    <Ticket
      tone={tone}
      head={head}
      headStyle={styles.head}
      bodyStyle={styles.body}
      style={[styles.ticket, style]}
    >
      {children}
    </Ticket>
  )
}

const styles = StyleSheet.create({
  // As high as the tender panel with a strip, so the strip never covers the chip that was just tapped.
  ticket: { minHeight: 234 },
  head: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  amount: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  suffix: { marginBottom: 6, marginLeft: SPACING.xs },
  detail: { flexGrow: 1, flexShrink: 1, marginBottom: SPACING.sm },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
})
