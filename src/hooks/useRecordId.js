// The id that a form saves under. It is fixed at mount, so a repeated Save cannot add a second record.
import { useState } from 'react'
import { useServices } from '../context/ServicesContext'

export function useRecordId(existingId) {
  const { createId } = useServices()
  const [id] = useState(() => existingId ?? createId())
  return id
}
