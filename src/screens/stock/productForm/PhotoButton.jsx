// Shows the form's photo, and picks, replaces or removes it.
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import AppText from '../../../components/AppText'
import Icon from '../../../components/Icon'
import Photo from '../../../components/Photo'
import PressableScale from '../../../components/PressableScale'
import { RADII } from '../../../constants/theme'
import { useDialog } from '../../../context/DialogContext'
import { useServices } from '../../../context/ServicesContext'
import { useSnackbar } from '../../../context/SnackbarContext'
import { useStyles } from '../../../hooks/useStyles'

const SIZE = 74
const CHANGE_OPTIONS = [
  { value: 'replace', label: 'Choose another photo' },
  { value: 'remove', label: 'Remove photo', isDestructive: true },
]

/** Edits the form values photoId and newPhoto under pathPrefix. subject is 'product' or 'variant'. */
export default function PhotoButton({ form, pathPrefix = '', subject }) {
  const styles = useStyles(createStyles)
  const { photoPicker } = useServices()
  const { choose } = useDialog()
  const showSnackbar = useSnackbar()
  const [isPicking, setIsPicking] = useState(false)
  const photoId = useWatch({ control: form.control, name: `${pathPrefix}photoId` })
  const newPhoto = useWatch({ control: form.control, name: `${pathPrefix}newPhoto` })
  const hasPhoto = Boolean(photoId || newPhoto)

  function setPhoto(jpegBase64) {
    form.setValue(`${pathPrefix}photoId`, null, { shouldDirty: true })
    form.setValue(`${pathPrefix}newPhoto`, jpegBase64, { shouldDirty: true })
  }

  async function pickPhoto() {
    setIsPicking(true)
    await photoPicker.pickPhoto().then(
      (jpegBase64) => jpegBase64 && setPhoto(jpegBase64),
      () => showSnackbar({ message: 'Could not use that photo, try another', tone: 'danger' }),
    )
    setIsPicking(false)
  }

  async function changePhoto() {
    const choice = await choose({ title: 'Change photo', options: CHANGE_OPTIONS })
    if (choice === 'replace') await pickPhoto()
    if (choice === 'remove') setPhoto(null)
  }

  return (
    <PressableScale
      aria-label={`${hasPhoto ? 'Change' : 'Add'} ${subject} photo`}
      aria-busy={isPicking}
      isDisabled={isPicking}
      onPress={hasPhoto ? changePhoto : pickPhoto}
      style={[styles.tile, !hasPhoto && styles.emptyTile]}
    >
      {hasPhoto ? (
        <Photo photoId={photoId} newPhoto={newPhoto} style={styles.tile} />
      ) : (
        <>
          <Icon name="image" tone="secondary" />
          <AppText variant="micro" tone="secondary" maxFontSizeMultiplier={1.5}>
            Photo
          </AppText>
        </>
      )}
    </PressableScale>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { width: SIZE, height: SIZE, borderRadius: RADII.card },
    emptyTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
    },
  })
