// Playwright global setup: exports the preview and serves it on a free localhost port.
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { PROJECT_DIRECTORY, runExpo } from '../../scripts/expoCli'

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev')
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist')

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
}

/** Maps the URL path of every exported file to its file path; nothing else is served. */
function listExportedFiles() {
  const filePaths = new Map([['/', path.join(EXPORT_DIRECTORY, 'index.html')]])
  for (const relativePath of fs.readdirSync(EXPORT_DIRECTORY, { recursive: true })) {
    const filePath = path.join(EXPORT_DIRECTORY, relativePath)
    const urlPath = encodeURI(`/${relativePath.replaceAll(path.sep, '/')}`)
    if (fs.statSync(filePath).isFile()) filePaths.set(urlPath, filePath)
  }
  return filePaths
}

export default async function servePreview() {
  if (!process.env.SKIP_EXPORT) {
    runExpo(['export', '--platform', 'web', '--no-minify'], { cwd: PREVIEW_DIRECTORY })
  }

  const filePaths = listExportedFiles()
  const server = http.createServer((request, response) => {
    const filePath = filePaths.get(request.url.split('?')[0])
    if (!filePath) {
      response.writeHead(404).end()
      return
    }
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream'
    response.writeHead(200, { 'Content-Type': contentType })
    fs.createReadStream(filePath).pipe(response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`

  return () => server.close()
}
