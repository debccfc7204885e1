// The frame of a count: the running total, the scrolling form, and Save with its error.
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { SPACING } from '../../constants/theme'
import { useLayout } from '../../hooks/useLayout'

/** mutation is the result of useMutation. children is (query.data) => node. */
export default function CountFrame({
  title,
  query,
  summary,
  mutation,
  saveLabel,
  onSave,
  onCancel,
  children,
}) {
  // On a short screen a pinned summary would leave no room for the grid above the keyboard.
  const { isShort } = useLayout()
  const isLoaded = query.data !== undefined
  const footer = (
    <>
      <Notice tone="danger" message={mutation.errorMessage} />
      <View style={styles.buttons}>
        {onCancel && <Button variant="secondary" label="Cancel" onPress={onCancel} />}
        <Button
          label={saveLabel}
          isPending={mutation.isPending}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  )

  return (
    <Screen
      title={title}
      isScrollable={isLoaded}
      toolbar={isLoaded && !isShort && summary}
      footer={isLoaded && footer}
    >
      {isLoaded && isShort && summary}
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  save: { flex: 1 },
})
