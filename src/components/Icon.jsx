// A decorative Feather icon, hidden from screen readers.
import Feather from '@expo/vector-icons/Feather'

import { useTheme } from '../context/ThemeContext'
import { getToneColor } from './toneColor'

export default function Icon({ name, size = 20, tone = 'default', color, style }) {
  const { colors } = useTheme()
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(colors, tone)}
      style={style}
    />
  )
}
