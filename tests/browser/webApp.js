// Builds the development entry for the browser and serves it beside a real server.
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const serveStatic = require('serve-static');

const { startTemporaryServer } = require('../../dev/lib/temporaryServer');
const { ROOT_DIRECTORY } = require('../../scripts/environment');
const { runExpo } = require('../../scripts/runExpo');

// Expo requires the output directory to be inside the project root, which is dev/.
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.local/web');

/**
 * Returns `{ appUrl, server, stopWebApp }`. With `reusesBuild`, it serves the previous build.
 * `serverOptions` go to `startTemporaryServer`.
 */
async function startWebApp({ reusesBuild = false, ...serverOptions } = {}) {
  if (!reusesBuild) runExpo(['export', '-p', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev']);

  const serveFile = serveStatic(OUTPUT_DIRECTORY);
  const fileServer = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(fileServer.listen(0, '127.0.0.1'), 'listening');
  const appUrl = `http://127.0.0.1:${fileServer.address().port}`;

  const variables = { CORS_ALLOWED_ORIGINS: appUrl, ...serverOptions.variables };
  const server = await startTemporaryServer({ ...serverOptions, variables });

  async function stopWebApp() {
    fileServer.close();
    await server.removeServer();
  }

  return { appUrl, server, stopWebApp };
}

module.exports = { startWebApp };
