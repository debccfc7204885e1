// The rows of a short queue, reordered by dragging a handle.
import { useNavigation } from '@react-navigation/native'
import { useEffect, useReducer } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme'
import { useServices } from '../../context/ServicesContext'

/** onReorder(items) resolves to { isSaved }. */
export default function DraggableRows({ items, renderRow, actions, onContentResize, onReorder }) {
  const { haptics } = useServices()
  const scrollRef = useAnimatedRef()
  const navigation = useNavigation()
  const [gridKey, remountGrid] = useReducer((key) => key + 1, 0)

  // With gesture-handler 2 on iOS, handles stop responding once their screen has been detached:
  // https://github.com/MatiPl01/react-native-sortables/issues/349
  useEffect(() => navigation.addListener('focus', remountGrid), [navigation])

  async function saveDroppedOrder({ data, fromIndex, toIndex }) {
    if (fromIndex === toIndex) return
    const { isSaved } = await onReorder(data)
    // The grid holds the dropped order internally, and only a remount restores the stored one.
    if (!isSaved) remountGrid()
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => onContentResize(scrollRef.current)}
      contentContainerStyle={styles.content}
    >
      <Sortable.Grid
        key={gridKey}
        data={items}
        renderItem={renderRow}
        rowGap={SPACING.sm}
        customHandle
        scrollableRef={scrollRef}
        autoScrollActivationOffset={MIN_TOUCH_SIZE}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={0.8}
        dragActivationDelay={0}
        dragActivationFailOffset={MIN_TOUCH_SIZE}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.playSelection()}
        onDragEnd={saveDroppedOrder}
      />
      {actions}
    </Animated.ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
})
