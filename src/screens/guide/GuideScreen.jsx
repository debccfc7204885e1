// The guide's plates, with search and a topic filter.
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import AppList from '../../components/AppList'
import AppText from '../../components/AppText'
import ChoiceChips from '../../components/ChoiceChips'
import FilterChips from '../../components/FilterChips'
import Screen from '../../components/Screen'
import SearchField from '../../components/SearchField'
import { GUIDE_TOPICS } from '../../constants/guide'
import { SPACING } from '../../constants/theme'
import { GUIDE_PLATES } from '../../domain/guidePlates'
import { searchPlates } from '../../domain/guideSearch'
import { useLayout } from '../../hooks/useLayout'
import NoPlatesFound from './NoPlatesFound'
import PlateCard from './PlateCard'

const TOPIC_OPTIONS = [
  { value: null, label: 'All topics' },
  ...GUIDE_TOPICS.map(({ name, shortName }) => ({ value: name, label: shortName })),
]

function describeResultCount(resultCount) {
  const totalText = `${GUIDE_PLATES.length} plates`
  return resultCount === GUIDE_PLATES.length ? totalText : `${resultCount} of ${totalText}`
}

export default function GuideScreen({ navigation }) {
  const [query, setQuery] = useState('')
  const [topic, setTopic] = useState(null)
  const listRef = useRef(null)
  const { isWide, isShort } = useLayout()
  // A tablet has the height to wrap the topics, so that none is scrolled out of view.
  const TopicChips = isWide && !isShort ? ChoiceChips : FilterChips
  const results = searchPlates({ query, topic })

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, topic])

  function searchAllTopics(nextQuery) {
    setQuery(nextQuery)
    setTopic(null)
  }

  const toolbar = (
    <>
      <SearchField placeholder="Search the guide" value={query} onChangeText={setQuery} />
      <TopicChips label="Topic" options={TOPIC_OPTIONS} value={topic} onChange={setTopic} />
    </>
  )

  return (
    <Screen title="Guide" toolbar={toolbar}>
      {results.length === 0 ? (
        <NoPlatesFound query={query} topic={topic} onSearch={searchAllTopics} />
      ) : (
        <AppList
          ref={listRef}
          data={results}
          keyExtractor={({ plate }) => String(plate.id)}
          renderItem={({ item: { plate, matchedTerms } }) => (
            <PlateCard
              plate={plate}
              matchedTerms={matchedTerms}
              onPress={() => navigation.navigate('Plate', { plateId: plate.id })}
            />
          )}
          ListHeaderComponent={
            <AppText aria-live="polite" variant="caption" tone="secondary" style={styles.count}>
              {describeResultCount(results.length)}
            </AppText>
          }
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  count: { marginBottom: SPACING.sm },
})
