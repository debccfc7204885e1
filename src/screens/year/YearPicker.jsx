// The chips that choose a year, above that year's figures.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import FilterChips from '../../components/FilterChips'
import QueryBoundary from '../../components/QueryBoundary'
import { getYearFigures } from '../../database/yearRepository'
import { getDefaultYear, listEventYears } from '../../domain/yearFigures'
import { useQuery } from '../../hooks/useQuery'
import YearFigures from './YearFigures'

/** events holds every event and is not empty. */
export default function YearPicker({ events }) {
  const [selectedYear, setSelectedYear] = useState(null)
  const years = listEventYears(events)
  const year = years.includes(selectedYear) ? selectedYear : getDefaultYear(events)
  const query = useQuery(getYearFigures, year)

  return (
    <>
      <FilterChips
        label="Year"
        options={years.map((value) => ({ value, label: value }))}
        value={year}
        onChange={setSelectedYear}
        style={styles.chips}
      />
      <QueryBoundary query={query}>
        {(summaries) => <YearFigures year={year} summaries={summaries} />}
      </QueryBoundary>
    </>
  )
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: 0 },
})
