// The navy card that leads a preview with what the file holds.
import AppText from '../../components/AppText'
import FitText from '../../components/FitText'
import HeroCard from '../../components/HeroCard'

export default function SummaryCard({ overline, figure, detail }) {
  return (
    <HeroCard accessible aria-label={`${overline}, ${figure}, ${detail}`}>
      <AppText variant="overline" tone="secondary">
        {overline}
      </AppText>
      <FitText variant="figure">{figure}</FitText>
      <AppText variant="detail" tone="secondary">
        {detail}
      </AppText>
    </HeroCard>
  )
}
