// Keeps the second half of a double tap from pressing a control that the first half revealed.
import { useEffect, useState } from 'react'

export const PRESS_GUARD_MS = 400

/**
 * Returns true for PRESS_GUARD_MS after mount and after each change of trigger, unless trigger is
 * null. Give the container pointerEvents 'box-only' meanwhile. A container that could be flattened
 * needs collapsable={false}, or its native children are re-parented when the guard ends.
 */
export function usePressGuard(trigger) {
  const [releasedTrigger, setReleasedTrigger] = useState(null)

  useEffect(() => {
    if (trigger === null) return undefined
    const timeoutId = setTimeout(() => setReleasedTrigger(trigger), PRESS_GUARD_MS)
    return () => clearTimeout(timeoutId)
  }, [trigger])

  return trigger !== null && trigger !== releasedTrigger
}
