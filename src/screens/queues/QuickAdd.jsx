// A field that appends an item to a queue and keeps the keyboard open for the next one.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import AppTextInput from '../../components/AppTextInput'
import IconButton from '../../components/IconButton'
import { getInputFrameStyle } from '../../components/inputFrame'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useTheme } from '../../context/ThemeContext'
import { addQueueItems } from '../../database/queueRepository'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useMutation } from '../../hooks/useMutation'
import { QUEUE_LABELS } from './queueText'

/** text and setText are state of the parent, so that they outlast a rotation, which moves the field. */
export default function QuickAdd({ queue, text, setText, onAdded }) {
  const { event } = useEvent()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const { run, errorMessage, clearError } = useMutation(addQueueItems)
  useAnnouncement(errorMessage)

  function changeText(nextText) {
    setText(nextText)
    clearError()
  }

  async function addItem() {
    const { isSaved } = await run(event.id, [{ queue, text }])
    if (!isSaved) return
    // Characters typed during the write belong to the next item.
    setText((current) => (current.startsWith(text) ? current.slice(text.length) : current))
    onAdded()
  }

  const frameStyle = getInputFrameStyle(colors, { isFocused, hasError: Boolean(errorMessage) })
  return (
    <>
      <View style={styles.row}>
        <View style={[frameStyle, styles.input]}>
          <AppTextInput
            aria-label="Add an item"
            placeholder="Add an item"
            value={text}
            onChangeText={changeText}
            returnKeyType="done"
            submitBehavior={text.trim() ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => text.trim() && addItem()}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        <IconButton
          variant="primary"
          icon="plus"
          size={50}
          label={`Add to ${QUEUE_LABELS[queue]}`}
          onPress={addItem}
        />
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="captionStrong" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1 },
})
