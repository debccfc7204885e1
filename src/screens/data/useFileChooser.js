// Opens the file picker and reads the chosen file, unless its size alone refuses it.
import { useRef } from 'react'
import { useServices } from '../../context/ServicesContext'

const UNREADABLE_FILE_REFUSAL = {
  title: 'Could not open this file',
  message: 'If it is in cloud storage, download it to this phone first.',
}

/**
 * Returns chooseFile(), which ends in onBytes(bytes), in onRefusal({ title, message }), or in
 * neither when the vendor cancels. onReadStart() is called before the file is read.
 */
export function useFileChooser({ getSizeRefusal, onReadStart, onBytes, onRefusal }) {
  const { filePicker } = useServices()
  const isChoosingRef = useRef(false)

  async function pickAndRead() {
    const file = await filePicker.pickFile()
    if (!file) return
    const refusal = getSizeRefusal(file.size)
    if (refusal) return onRefusal(refusal)
    onReadStart()
    await onBytes(await file.readBytes())
  }

  return async function chooseFile() {
    if (isChoosingRef.current) return
    isChoosingRef.current = true
    await pickAndRead().catch(() => onRefusal(UNREADABLE_FILE_REFUSAL))
    isChoosingRef.current = false
  }
}
