// Looks up the short name and hue of a plate's topic.
import { GUIDE_TOPICS } from '../../constants/guide'

export function getTopic(topicName) {
  return GUIDE_TOPICS.find(({ name }) => name === topicName)
}
