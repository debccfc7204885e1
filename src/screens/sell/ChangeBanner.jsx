// Says which large bills the drawer can still break, and opens the Cash tab.
import { useNavigation } from '@react-navigation/native'
import { useEvent } from '../../context/EventContext'
import { useTheme } from '../../context/ThemeContext'
import { getChangeStatus } from '../../domain/changeCapacity'
import Banner from './Banner'
import { useRegister } from './CheckoutContext'
import { describeChangeStatus } from './sellText'

const APPEARANCES_BY_LEVEL = {
  ok: { icon: 'check-circle', hue: 'green' },
  partial: { icon: 'alert-circle', hue: 'amber' },
  none: { icon: 'alert-triangle', hue: 'red' },
  unknown: { icon: 'inbox', hue: 'slate' },
}

export default function ChangeBanner() {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const { money } = useEvent()
  const { denominations, typicalTotal, drawerCounts, hasFloat } = useRegister()
  const status = getChangeStatus({ denominations, typicalTotal, drawerCounts })
  const { icon, hue } = APPEARANCES_BY_LEVEL[hasFloat ? status.level : 'unknown']

  return (
    <Banner
      icon={icon}
      message={hasFloat ? describeChangeStatus(status, money) : 'Float not counted yet'}
      hueColors={colors.hues[hue]}
      actionIcon="chevron-right"
      hint="Opens Cash"
      onPress={() => navigation.navigate('Cash')}
    />
  )
}
