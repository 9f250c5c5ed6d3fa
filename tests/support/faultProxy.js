// A loopback proxy between the app and the real server that injects network faults.
const { once } = require('node:events');
const http = require('node:http');
const { buffer: readBody } = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');

const DELAY_MS = 50;

function buildApiError(status, code) {
  const body = JSON.stringify({
    code,
    message: 'Injected fault',
    detail: 'injected by the fault proxy',
  });
  return { status, contentType: 'application/json', body };
}

/** Each fault gets `forwardRequest(headers?)`, and returns the response, or nothing to drop it. */
const FAULTS = {
  dropRequest: () => undefined,
  async dropResponse(forwardRequest) {
    await forwardRequest();
  },
  duplicate: async (forwardRequest) => (await Promise.all([forwardRequest(), forwardRequest()]))[1],
  delay: (forwardRequest) => sleep(DELAY_MS).then(forwardRequest),
  // The app gives up on the request, and it reaches the server after the app's next ones.
  deliverLate(forwardRequest) {
    sleep(DELAY_MS).then(forwardRequest);
  },
  expireToken: (forwardRequest) => forwardRequest({ authorization: 'Bearer expired' }),
  serverError: () => buildApiError(500, 'internal_error'),
  tooManyRequests: () => buildApiError(429, 'too_many_attempts'),
  captivePortal: () => ({ status: 200, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
};

/** Resolves with the server's response, or with nothing if the server is down. */
async function sendUpstream(url, options, body) {
  try {
    const [response] = await once(
      http.request(url, { ...options, agent: false }).end(body),
      'response',
    );
    return {
      status: response.statusCode,
      contentType: response.headers['content-type'],
      body: await readBody(response),
    };
  } catch {
    return undefined;
  }
}

/**
 * Set `chooseFault(request)` on the result to return one of `FAULTS`, or nothing to forward the
 * request as it is.
 */
async function startFaultProxy(targetUrl) {
  const proxy = { chooseFault: () => undefined };

  async function handleRequest(request, response) {
    const body = await readBody(request);
    const forwardRequest = (headers) =>
      sendUpstream(
        targetUrl + request.url,
        { method: request.method, headers: { ...request.headers, ...headers } },
        body,
      );

    const fault = proxy.chooseFault(request);
    const reply = await (fault ? fault(forwardRequest) : forwardRequest());
    if (!reply) return response.destroy();
    response
      .writeHead(reply.status, reply.contentType && { 'content-type': reply.contentType })
      .end(reply.body);
  }

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  server.on('upgrade', (_request, socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    stopProxy: () => server.close().closeAllConnections(),
  });
}

module.exports = { FAULTS, startFaultProxy };
