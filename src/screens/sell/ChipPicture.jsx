// The top of a chip in a grid that has photos: the photo, or the item's initial in its hue.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Photo from '../../components/Photo'
import { getToneColor } from '../../components/toneColor'
import { DISABLED_OPACITY, RADII } from '../../constants/theme'
import { useTheme } from '../../context/ThemeContext'

export default function ChipPicture({ variant, height, tone }) {
  const { colors } = useTheme()
  const photoId = variant.photoId ?? variant.productPhotoId
  const [initial] = variant.label

  return (
    <View aria-hidden style={[styles.frame, { height }, variant.remainingQty <= 0 && styles.dim]}>
      <View style={[styles.tint, { backgroundColor: getToneColor(colors, tone) }]} />
      {photoId ? (
        <Photo photoId={photoId} style={styles.photo} />
      ) : (
        <AppText variant="title" tone={tone} allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
  },
  dim: { opacity: DISABLED_OPACITY },
  tint: { position: 'absolute', inset: 0, opacity: 0.1 },
  photo: { width: '100%', height: '100%' },
})
