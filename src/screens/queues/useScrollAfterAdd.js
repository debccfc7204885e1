// Brings an appended row into view once it has been laid out.
import { useRef } from 'react'

/** Returns scrollAfterAdd(list), which scrolls list to its end once per change of addCount. */
export function useScrollAfterAdd(addCount) {
  const handledCountRef = useRef(addCount)
  return function scrollAfterAdd(list) {
    if (!list || handledCountRef.current === addCount) return
    handledCountRef.current = addCount
    list.scrollToEnd({ animated: true })
  }
}
