// A link from a screen to the guide plate that helps with it.
import { useNavigation } from '@react-navigation/native'
import Button from './Button'

export default function GuideLink({ plateId, label, style }) {
  const navigation = useNavigation()
  return (
    <Button
      variant="text"
      icon="book-open"
      label={label}
      onPress={() => navigation.navigate('Plate', { plateId })}
      style={style}
    />
  )
}
