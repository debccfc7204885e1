// Inspects the rendered host components, hidden ones included.
import { screen } from '@testing-library/react-native'

const TEXT_TYPES = ['Text', 'TextInput']

function flattenNodes(nodes) {
  return nodes
    .filter((node) => typeof node !== 'string')
    .flatMap((node) => [node, ...flattenNodes(node.children ?? [])])
}

/** Returns { type, props, children } for every mounted host component. */
export function listHostNodes() {
  return flattenNodes([screen.toJSON() ?? []].flat())
}

/** Returns { text, parentLabel } for each string whose parent is not a text component. */
export function listBareStrings() {
  return listHostNodes()
    .filter(({ type }) => !TEXT_TYPES.includes(type))
    .flatMap(({ props, children }) =>
      (children ?? [])
        .filter((child) => typeof child === 'string')
        .map((text) => ({ text, parentLabel: props.accessibilityLabel })),
    )
}
