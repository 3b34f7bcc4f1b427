import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createHttpStats, createStatsServices } from './phone-stats';

const EVENT = { toolId: 'ldl', event: 'open', at: '2027-01-08T12:41:00.000Z' } as const;

let server;

/** Starts a loopback server that answers with statusCode, or never when statusCode is null. */
async function startServer(statusCode: number | null) {
  const requests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    if (statusCode !== null) response.writeHead(statusCode).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { endpoint: `http://127.0.0.1:${server.address().port}/events`, requests };
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('posts the event as its exact JSON body', async () => {
  const { endpoint, requests } = await startServer(204);

  await createHttpStats(endpoint).send(EVENT);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/events',
      headers: { 'content-type': 'application/json' },
      body: '{"toolId":"ldl","event":"open","at":"2027-01-08T12:41:00.000Z"}',
    },
  ]);
});

test.each([
  [200, 'accepted'],
  [204, 'accepted'],
  [400, 'refused'],
  [499, 'refused'],
])('reports status %i as %s', async (statusCode, expectedOutcome) => {
  const { endpoint } = await startServer(statusCode);

  expect(await createHttpStats(endpoint).send(EVENT)).toBe(expectedOutcome);
});

test('rejects on a 5xx response', async () => {
  const { endpoint } = await startServer(500);

  await expect(createHttpStats(endpoint).send(EVENT)).rejects.toThrow('status code 500');
});

test('rejects when no response arrives within the timeout', async () => {
  const { endpoint } = await startServer(null);

  await expect(createHttpStats(endpoint, 50).send(EVENT)).rejects.toThrow('timeout of 50ms');
});

test('rejects when the connection drops', async () => {
  const { endpoint } = await startServer(204);
  server.on('connection', (socket) => socket.destroy());

  await expect(createHttpStats(endpoint).send(EVENT)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('has no Stats without a configured endpoint', () => {
  expect(createStatsServices().getStats()).toBeNull();
});
