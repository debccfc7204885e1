// The Export PDF button, which gives way to a message with Retry after a failure.
import Button from '../../components/Button'
import Notice from '../../components/Notice'

/** pdfExport is the result of usePdfExport. Other props pass to Button. */
export default function PdfExportButton({ pdfExport, ...buttonProps }) {
  const { exportPdf, isPending, error } = pdfExport
  if (error) {
    return (
      <Notice
        tone="danger"
        message="Could not export the PDF. Your records are unchanged."
        actionLabel="Retry"
        onAction={exportPdf}
      />
    )
  }
  return (
    <Button
      label="Export PDF"
      icon="share"
      isPending={isPending}
      onPress={exportPdf}
      {...buttonProps}
    />
  )
}
