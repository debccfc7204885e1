// A heading over a card of rows, with a rule between the rows.
import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import Divider from '../../components/Divider'
import SectionHeader from '../../components/SectionHeader'
import { SPACING } from '../../constants/theme'

export default function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  card: { paddingVertical: SPACING.xs },
})
