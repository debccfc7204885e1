// A photo, or the initial of the name on its chip colour.
import HueTile from '../../components/HueTile'
import Photo from '../../components/Photo'
import { RADII } from '../../constants/theme'

export default function Thumbnail({ name, hue, photoId, newPhoto, size = 44 }) {
  if (photoId || newPhoto) {
    const style = { width: size, height: size, borderRadius: RADII.control }
    return <Photo photoId={photoId} newPhoto={newPhoto} style={style} />
  }
  const [initial] = name
  return <HueTile hue={hue} text={initial.toUpperCase()} size={size} />
}
