// A titled card of figures, with an optional hint and a button that explains them.
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../constants/theme'
import AppText from './AppText'
import Card from './Card'
import IconButton from './IconButton'

export default function FigureCard({ title, hint, onExplain, style, children }) {
  return (
    <Card style={style}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="caption" tone="secondary" align="right" style={styles.hint}>
            {hint}
          </AppText>
        ) : null}
        {onExplain ? (
          <IconButton
            icon="help-circle"
            iconSize={18}
            tone="secondary"
            label={`Explain ${title.toLowerCase()}`}
            onPress={onExplain}
            style={styles.explainButton}
          />
        ) : null}
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 28, marginBottom: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  hint: { flexShrink: 1, marginLeft: SPACING.sm },
  explainButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
})
