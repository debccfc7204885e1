// The guide's no-results state: widens the topic when that would help, or suggests other searches.
import { StyleSheet, View } from 'react-native'
import Chip from '../../components/Chip'
import EmptyState from '../../components/EmptyState'
import { SPACING } from '../../constants/theme'
import { searchPlates } from '../../domain/guideSearch'
import { formatCount } from '../../domain/text'
import { getTopic } from './plateTopic'

const ICONS = ['book-open', 'search', 'compass']
const SUGGESTED_QUERIES = ['change', 'pricing', 'packing list', 'theft', 'tax']

/** onSearch(query) searches all topics. */
export default function NoPlatesFound({ query, topic, onSearch }) {
  const otherTopicsCount = topic ? searchPlates({ query }).length : 0

  if (otherTopicsCount > 0) {
    return (
      <EmptyState
        icons={ICONS}
        title={`Nothing in ${getTopic(topic).shortName}`}
        message={`Other topics have ${formatCount(otherTopicsCount, 'plate')} for this search.`}
        actionLabel="Search all topics"
        onAction={() => onSearch(query)}
      />
    )
  }

  return (
    <EmptyState icons={ICONS} title="No plates found" message="Try another word, or one of these.">
      <View style={styles.suggestions}>
        {SUGGESTED_QUERIES.map((suggestion) => (
          <Chip
            key={suggestion}
            role="button"
            icon="search"
            label={suggestion}
            onPress={() => onSearch(suggestion)}
          />
        ))}
      </View>
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
})
