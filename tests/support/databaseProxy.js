const { once } = require('node:events');
const net = require('node:net');

const { createDatabaseClient } = require('../../dev/lib/database');

/**
 * Starts a loopback proxy in front of PostgreSQL. `setState` takes "up", "stopped" (connections
 * are closed) or "unresponsive" (they stay open and nothing is forwarded).
 */
async function startDatabaseProxy(databaseUrl) {
  const { host, port } = createDatabaseClient(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'up';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => state === 'up' && destination.write(chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (state === 'stopped') return client.destroy();

    const upstream = net.connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setState(newState) {
    state = newState;
    if (newState !== 'unresponsive') sockets.forEach((socket) => socket.destroy());
  }

  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.searchParams.set('host', '127.0.0.1');
  proxiedUrl.searchParams.set('port', server.address().port);

  return {
    databaseUrl: proxiedUrl.href,
    setState,
    stopProxy() {
      setState('stopped');
      server.close();
    },
  };
}

module.exports = { startDatabaseProxy };
