// A grid of tiles that each open the explanation of their figure.
import StatGrid from '../../components/StatGrid'
import { EXPLANATION_HINT } from './summaryText'

/** tiles is a list of StatTile props, each with the topic that is passed to onExplain. */
export default function ExplainedTiles({ tiles, onExplain }) {
  return (
    <StatGrid
      tiles={tiles.map(({ topic, ...tile }) => ({
        ...tile,
        accessibilityHint: EXPLANATION_HINT,
        onPress: () => onExplain(topic),
      }))}
    />
  )
}
