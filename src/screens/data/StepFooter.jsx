// The pinned main action of a step, with the message that blocks it or reports its failure.
import { StyleSheet, View } from 'react-native'

import Button from '../../components/Button'
import Notice from '../../components/Notice'
import { SPACING } from '../../constants/theme'

/** Other props pass to Button. */
export default function StepFooter({ errorMessage, ...buttonProps }) {
  return (
    <View style={styles.footer}>
      <Notice tone="danger" message={errorMessage} />
      <Button size="large" {...buttonProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
})
