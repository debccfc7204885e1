// The badge for an event's status.
import Badge from './Badge'

const BADGES_BY_STATUS = {
  planning: { label: 'Planning', hue: 'amber' },
  open: { label: 'Open', hue: 'green' },
  closed: { label: 'Closed', hue: 'slate' },
}

export default function StatusBadge({ status, style }) {
  return <Badge {...BADGES_BY_STATUS[status]} style={style} />
}
