// A scrolling Screen for a form, with Save in the header and the save error pinned below it.
import { StyleSheet } from 'react-native'

import { SPACING } from '../constants/theme'
import Button from './Button'
import Notice from './Notice'
import Screen from './Screen'

/** Without onSave there is no Save button. Other props pass to Screen. */
export default function FormScreen({ onSave, isSaving = false, errorMessage, ...screenProps }) {
  return (
    <Screen
      isScrollable
      headerRight={
        onSave && (
          <Button
            size="small"
            label="Save"
            isPending={isSaving}
            onPress={onSave}
            style={styles.save}
          />
        )
      }
      toolbar={errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      contentStyle={styles.content}
      {...screenProps}
    />
  )
}

const styles = StyleSheet.create({
  save: { paddingHorizontal: SPACING.lg + 2 },
  content: { gap: SPACING.lg },
})
