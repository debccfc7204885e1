// Waits out the press guard with which every dialog opens.
import { waitFor } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

function listHostAncestors({ parent }) {
  if (!parent) return []
  return [...(typeof parent.type === 'string' ? [parent] : []), ...listHostAncestors(parent)]
}

function isInGuardedDialog(control) {
  const ancestors = listHostAncestors(control)
  return (
    ancestors.some(({ props }) => props.role === 'alertdialog') &&
    ancestors.some(({ props }) => StyleSheet.flatten(props.style)?.pointerEvents === 'box-only')
  )
}

/** Advances fake timers if they are in use. To test the guard itself, call fireEvent.press. */
export async function waitForDialogGuard(control) {
  if (isInGuardedDialog(control))
    await waitFor(() => expect(isInGuardedDialog(control)).toBe(false))
}
