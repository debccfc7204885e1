// A sheet with one text field that adds a value to a list.
import { useState } from 'react'

import Button from './Button'
import Sheet from './Sheet'
import TextField from './TextField'

/**
 * textSchema turns the text into a value, and listSchema checks values with it appended. onChange
 * receives the output of listSchema. Other props pass to the TextField.
 */
export default function AddValueSheet({
  title,
  values,
  textSchema,
  listSchema,
  onChange,
  onClose,
  ...fieldProps
}) {
  const [text, setText] = useState('')
  const [errorMessage, setErrorMessage] = useState(null)

  function changeText(nextText) {
    setText(nextText)
    setErrorMessage(null)
  }

  function addValue() {
    const { data, error } = textSchema
      .transform((value) => [...values, value])
      .pipe(listSchema)
      .safeParse(text)
    if (error) {
      setErrorMessage(error.issues[0].message)
    } else {
      onChange(data)
      onClose()
    }
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Add" onPress={addValue} />}>
      <TextField
        autoFocus
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        submitBehavior="submit"
        onSubmitEditing={addValue}
        {...fieldProps}
      />
    </Sheet>
  )
}
