// The badge for how far a count is from the expected drawer.
import { describeDifference } from '../domain/cashText'
import Badge from './Badge'

export default function DifferenceBadge({ difference, money, style }) {
  const hue = difference === 0 ? 'green' : 'amber'
  return <Badge label={describeDifference(difference, money)} hue={hue} style={style} />
}
