// Shows a header over the loading and error states of a screen that renders its own frame.
import QueryBoundary from './QueryBoundary'
import Screen from './Screen'

/** children is (data) => node. Omit title inside a tab. */
export default function QueryScreen({ title, query, children }) {
  if (query.data !== undefined) return children(query.data)
  return (
    <Screen title={title}>
      <QueryBoundary query={query} />
    </Screen>
  )
}
