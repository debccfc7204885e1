// A ListRow that acts as a radio button.
import Icon from '../../../components/Icon'
import ListRow from '../../../components/ListRow'

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          size={22}
          tone={isSelected ? 'positive' : 'controlBorder'}
        />
      }
      {...rowProps}
    />
  )
}
