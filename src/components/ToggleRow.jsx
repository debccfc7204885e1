// A ListRow that acts as a switch.
import ListRow from './ListRow'
import ToggleTrack from './ToggleTrack'

export default function ToggleRow({ title, subtitle, value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      haptic="selection"
      title={title}
      subtitle={subtitle}
      trailing={<ToggleTrack isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  )
}
