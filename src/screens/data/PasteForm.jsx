// Takes rows that were copied from a spreadsheet.
import { ScrollView, StyleSheet } from 'react-native'

import TextField from '../../components/TextField'
import { SPACING } from '../../constants/theme'
import StepFooter from './StepFooter'

export default function PasteForm({ text, errorMessage, onChangeText, onSubmit }) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          multiline
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          label="Spreadsheet rows"
          hint="Copy the rows with their header, then paste them here."
          placeholder={'Item, Price, Quantity\nMoth print, 10, 20'}
          errorMessage={errorMessage}
          value={text}
          onChangeText={onChangeText}
          inputStyle={styles.input}
        />
      </ScrollView>
      <StepFooter label="Preview" isDisabled={text.trim() === ''} onPress={onSubmit} />
    </>
  )
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  // A bounded input scrolls by itself, so a long paste does not push its error off the screen.
  input: { minHeight: 150, maxHeight: 200 },
})
