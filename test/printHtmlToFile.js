// A stand-in for printToFileAsync of expo-print, whose output file holds the HTML itself.
import { File, Paths } from 'expo-file-system'

export async function printHtmlToFile({ html }) {
  const file = new File(Paths.cache, 'Print', 'output.pdf')
  file.create({ intermediates: true })
  file.write(html)
  return { uri: file.uri }
}
