// The ways to reorder a queue item without dragging.

/** Returns [{ label, icon, targetIndex, isAvailable }] for the item at index. */
export function listMoves(index, itemCount) {
  return [
    { label: 'Move up', icon: 'arrow-up', targetIndex: index - 1 },
    { label: 'Move down', icon: 'arrow-down', targetIndex: index + 1 },
    { label: 'Move to top', icon: 'chevrons-up', targetIndex: 0 },
  ].map((move) => ({
    ...move,
    isAvailable:
      move.targetIndex !== index && move.targetIndex >= 0 && move.targetIndex < itemCount,
  }))
}
