// Renders the loading, error or loaded state of a query.
import EmptyState from './EmptyState'
import Skeleton from './Skeleton'

/** query is { data, error, reload }, with data undefined while loading. children is (data) => node. */
export default function QueryBoundary({ query, children }) {
  if (query.error) {
    return (
      <EmptyState
        icons={['database', 'alert-triangle', 'refresh-cw']}
        title="Could not load this"
        message="Your records could not be read just now. Nothing has been changed."
        actionLabel="Retry"
        actionIcon="refresh-cw"
        onAction={query.reload}
      />
    )
  }
  return query.data === undefined ? <Skeleton /> : children(query.data)
}
