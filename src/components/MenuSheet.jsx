// A sheet of actions. Pressing one closes the sheet and runs it.
import { View } from 'react-native'

import HueTile from './HueTile'
import ListRow from './ListRow'
import Sheet from './Sheet'

/** items is [{ icon, label, description, isDestructive, isDisabled, onPress }]; falsy ones are skipped. */
export default function MenuSheet({ items, onClose, ...sheetProps }) {
  function selectItem(item) {
    onClose()
    item.onPress()
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ListRow
            key={item.label}
            aria-label={item.label}
            accessibilityHint={item.description}
            leading={
              item.icon && (
                <HueTile size={40} icon={item.icon} hue={item.isDestructive ? 'red' : 'slate'} />
              )
            }
            title={item.label}
            subtitle={item.description}
            hasChevron={false}
            isDestructive={item.isDestructive}
            isDisabled={item.isDisabled}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </Sheet>
  )
}
