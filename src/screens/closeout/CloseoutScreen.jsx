// Closeout: the final count, the summary ticket, closing the event and its exports.
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import GuideLink from '../../components/GuideLink'
import Notice from '../../components/Notice'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { LINKED_PLATE_IDS } from '../../constants/guide'
import { useEvent } from '../../context/EventContext'
import { getEventFigures } from '../../database/reportRepository'
import { describeReminder } from '../../domain/figureText'
import { useLayout } from '../../hooks/useLayout'
import { useQuery } from '../../hooks/useQuery'
import Celebration from './Celebration'
import CloseoutTicket from './CloseoutTicket'
import DataExportButtons from './DataExportButtons'
import FinalCountNotice from './FinalCountNotice'
import PdfExportButton from './PdfExportButton'
import { useEventClosing } from './useEventClosing'
import { usePdfExport } from './usePdfExport'

export default function CloseoutScreen() {
  const { event, money, isClosed } = useEvent()
  const { isShort } = useLayout()
  const query = useQuery(getEventFigures, event.id)
  const pdfExport = usePdfExport(event.id)
  const { close, reopen, isJustClosed } = useEventClosing()
  const hasPinnedDataExports = isClosed && !isShort

  const footer = isClosed ? (
    <>
      <PdfExportButton pdfExport={pdfExport} size="large" />
      {hasPinnedDataExports && <DataExportButtons />}
    </>
  ) : (
    <Button
      label="Close event"
      icon="check"
      size="large"
      onPress={() => close(query.data.drawer)}
    />
  )

  return (
    <View style={styles.screen}>
      <Screen
        title="Closeout"
        headerRight={isClosed && <Button variant="text" label="Reopen" onPress={reopen} />}
        isScrollable={query.data !== undefined}
        footer={query.data && footer}
      >
        <QueryBoundary query={query}>
          {(figures) => (
            <>
              <FinalCountNotice drawer={figures.drawer} />
              <CloseoutTicket figures={figures} />
              <Notice message={describeReminder(figures, money)} />
              {!isClosed && <PdfExportButton pdfExport={pdfExport} variant="secondary" />}
              {!hasPinnedDataExports && <DataExportButtons />}
              <GuideLink plateId={LINKED_PLATE_IDS.closeout} label="How to count and reconcile" />
            </>
          )}
        </QueryBoundary>
      </Screen>
      {isJustClosed && <Celebration />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
