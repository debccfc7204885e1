// Brings an appended row into view once it has been laid out.
import { useRef } from 'react'

/** Returns an onContentSizeChange handler that scrolls to the end once per change of addCount. */
export function useScrollAfterAdd(listRef, addCount) {
  const handledCountRef = useRef(addCount)
  return function handleContentSizeChange() {
    if (handledCountRef.current === addCount) return
    handledCountRef.current = addCount
    listRef.current?.scrollToEnd({ animated: true })
  }
}
