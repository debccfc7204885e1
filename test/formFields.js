// Fills form fields and reads their errors.
import { screen, within } from '@testing-library/react-native'
import { enterText } from './renderApp'

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text)
}

/** Returns the error message that is rendered inside the field with this label, or undefined. */
export function getFieldError(label) {
  let node = screen.getByLabelText(label)
  while (node.type.name !== 'Field') node = node.parent
  return within(node).queryByRole('alert')?.props.children
}
