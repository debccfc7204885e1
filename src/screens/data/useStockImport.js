// The steps of a stock import up to its preview: choosing a source, parsing it and mapping columns.
import { useState } from 'react'
import { useEvent } from '../../context/EventContext'
import { yieldToEventLoop } from '../../formats/chunks'
import { getStockSizeRefusal, parseStockFile, parseStockText } from '../../formats/stockImport'
import { useFileChooser } from './useFileChooser'

const REFUSAL_TITLE = 'Cannot import this file'

function getSizeRefusal(byteCount) {
  const message = getStockSizeRefusal(byteCount)
  return message && { title: REFUSAL_TITLE, message }
}

function getStepAfterParsing(source, result) {
  const message = result.errors.find((error) => error.rowNumber === null)?.message
  if (!message) return { name: 'preview', source, result }
  if (result.columns.length > 0) return { name: 'columns', source, result, question: message }
  if (typeof source === 'string') return { name: 'paste', errorMessage: message }
  return { name: 'refused', refusal: { title: REFUSAL_TITLE, message } }
}

/**
 * step.name is 'start', 'paste' (with errorMessage), 'reading', 'refused' (refusal), 'columns'
 * (result, question) or 'preview' (result). A source is a file's bytes or pasted text.
 */
export function useStockImport() {
  const { currency, currencyExponent } = useEvent().event
  const [step, setStep] = useState({ name: 'start' })

  async function parseSource(source, columnMapping) {
    setStep({ name: 'reading' })
    await yieldToEventLoop()
    const parse = typeof source === 'string' ? parseStockText : parseStockFile
    const result = parse(source, { currency, currencyExponent, columnMapping })
    setStep(getStepAfterParsing(source, result))
  }

  const chooseFile = useFileChooser({
    getSizeRefusal,
    onRefusal: (refusal) => setStep({ name: 'refused', refusal }),
    onReadStart: () => setStep({ name: 'reading' }),
    onBytes: parseSource,
  })

  function getPreviousStep() {
    if (step.name === 'columns' && !step.question) return { ...step, name: 'preview' }
    return { name: typeof step.source === 'string' ? 'paste' : 'start' }
  }

  return {
    step,
    chooseFile,
    startPasting: () => setStep({ name: 'paste' }),
    parseText: (text) => parseSource(text),
    editColumns: () => setStep({ ...step, name: 'columns' }),
    applyColumns: (columnMapping) => parseSource(step.source, columnMapping),
    showPreviousStep: () => setStep(getPreviousStep()),
  }
}
