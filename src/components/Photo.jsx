// A decorative thumbnail that covers its frame. The frame is a plain fill until the photo loads.
import { Image, StyleSheet, View } from 'react-native'

import { usePhoto } from '../hooks/usePhoto'
import { useStyles } from '../hooks/useStyles'

/** style sets the size and radius. newPhoto, an unsaved base64 JPEG, is shown instead of photoId. */
export default function Photo({ photoId, newPhoto, style }) {
  const styles = useStyles(createStyles)
  const storedPhoto = usePhoto(photoId)
  const jpegBase64 = newPhoto ?? storedPhoto
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {jpegBase64 ? (
        // A reused native image shows its previous bitmap until the next one is decoded.
        <Image
          key={photoId}
          testID="photo"
          source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
          resizeMode="cover"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: colors.track } })
