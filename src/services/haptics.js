// Haptic feedback. No function here throws or rejects.
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'
import { runBestEffort } from './runBestEffort'

export const haptics = {
  playTap: () => runBestEffort('playTap', () => impactAsync(ImpactFeedbackStyle.Light)),
  playSelection: () => runBestEffort('playSelection', () => selectionAsync()),
  playSuccess: () =>
    runBestEffort('playSuccess', () => notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () =>
    runBestEffort('playWarning', () => notificationAsync(NotificationFeedbackType.Warning)),
}
