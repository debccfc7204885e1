// Serves the browser preview on localhost, on the port in PORT or 8081.
const { startExpo } = require('./expoCli')

const port = process.env.PORT || '8081'

console.log(`Alley Desk preview: http://localhost:${port}`)
console.log(`With sample data:   http://localhost:${port}/?sample\n`)

const server = startExpo(['start', 'dev', '--web', '--localhost', '--port', port])
server.on('exit', (exitCode) => process.exit(exitCode ?? 0))
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal))
