// The rows of a long or read-only queue. Its actions come first, because the end may be far away.
import { useRef } from 'react'
import AppList from '../../components/AppList'

export default function VirtualizedRows({ items, renderRow, actions, onContentResize }) {
  const listRef = useRef(null)
  return (
    <AppList
      ref={listRef}
      data={items}
      renderItem={renderRow}
      ListHeaderComponent={actions}
      onContentSizeChange={() => onContentResize(listRef.current)}
    />
  )
}
