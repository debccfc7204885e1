// Says what one tier saves the buyer, or that it saves nothing.
import AppText from '../../../components/AppText'
import { useEvent } from '../../../context/EventContext'
import { describeTierSaving } from './dealText'

export default function TierSaving({ tier, tiers, variants }) {
  const { money } = useEvent()
  const { isSaving, message } = describeTierSaving({ tier, tiers, variants, money })
  return (
    <AppText variant="captionStrong" tone={isSaving ? 'positive' : 'warning'}>
      {message}
    </AppText>
  )
}
