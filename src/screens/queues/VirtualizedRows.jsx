// The rows of a long or read-only queue. Its actions come first, because the end may be far away.
import { useRef } from 'react'
import AppList from '../../components/AppList'
import { useScrollAfterAdd } from './useScrollAfterAdd'

export default function VirtualizedRows({ items, renderRow, actions, addCount }) {
  const listRef = useRef(null)
  const handleContentSizeChange = useScrollAfterAdd(listRef, addCount)
  return (
    <AppList
      ref={listRef}
      data={items}
      renderItem={renderRow}
      ListHeaderComponent={actions}
      onContentSizeChange={handleContentSizeChange}
    />
  )
}
