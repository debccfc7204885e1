// Prevents the screen from sleeping. No function here throws or rejects.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { runBestEffort } from './runBestEffort'

const KEEP_AWAKE_TAG = 'selling'

export const keepAwake = {
  activate: () => runBestEffort('keepAwake.activate', () => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
  deactivate: () =>
    runBestEffort('keepAwake.deactivate', () => deactivateKeepAwake(KEEP_AWAKE_TAG)),
}
