// Shows how a figure is worked out, in words and with this event's numbers.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Divider from '../../components/Divider'
import Sheet from '../../components/Sheet'
import ValueRow from '../../components/ValueRow'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { explainTopic } from './explanations'

export default function ExplanationSheet({ topic, figures, onClose }) {
  const { money } = useEvent()
  const { title, calculations } = explainTopic(topic, figures, money)

  return (
    <Sheet title={title} onClose={onClose} contentStyle={styles.content}>
      {calculations.map(({ text, terms, result }) => (
        <View key={text} style={styles.calculation}>
          <AppText tone="secondary">{text}</AppText>
          <Card style={styles.card}>
            {terms.map(([label, value], index) => (
              <ValueRow key={index} label={label} value={value} />
            ))}
            {terms.length > 0 && <Divider style={styles.divider} />}
            <ValueRow isStrong label={result[0]} value={result[1]} />
          </Card>
        </View>
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  calculation: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs },
  divider: { marginVertical: SPACING.xs },
})
