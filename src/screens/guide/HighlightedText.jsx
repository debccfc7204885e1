// AppText in which the words that a search matched stand out.
import { StyleSheet, Text } from 'react-native'
import AppText from '../../components/AppText'
import { splitHighlights } from '../../domain/guideHighlights'
import { useStyles } from '../../hooks/useStyles'

export default function HighlightedText({ text, matchedTerms, ...textProps }) {
  const styles = useStyles(createStyles)
  return (
    <AppText {...textProps}>
      {splitHighlights(text, matchedTerms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    match: { color: colors.hues.green.text, backgroundColor: colors.hues.green.fill },
  })
