import { listQueuedEvents } from '@/storage/stats-queue';
import { createFakeNetwork, createFakeServices } from '@test/fake-services';
import { openDatabase } from '@test/sqlite';

import { startStatsSender } from './stats-sender';

const SERVER_ERROR = new Error('Request failed with status code 503');

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts a sender over a queue of queuedCount events, whose tool ids are "1", "2" and so on. */
async function startSender({
  queuedCount = 0,
  isOnline = true,
  responses = [],
  ...overrides
} = {}) {
  const services = await createFakeServices({ network: createFakeNetwork(isOnline), ...overrides });
  const database = await openDatabase(services.connection);
  for (let toolNumber = 1; toolNumber <= queuedCount; toolNumber++) {
    await database.runStatement('INSERT INTO stats_queue (tool_id, opened_at) VALUES (?, 0)', [
      String(toolNumber),
    ]);
  }
  services.stats.responses.push(...responses);
  jest.useFakeTimers();
  const sender = startStatsSender(database, services);
  await advanceTime();
  return {
    ...services,
    sender,
    listSentIds: () => services.stats.events.map(({ toolId }) => toolId),
    listQueuedIds: async () =>
      (await listQueuedEvents(database, 10_000)).map(({ toolId }) => toolId),
  };
}

function createPendingResponse() {
  let acceptRequest;
  const response = new Promise((resolve) => (acceptRequest = () => resolve('accepted')));
  return { response, acceptRequest };
}

afterEach(() => jest.useRealTimers());

test('sends the queued events in order on launch', async () => {
  const { listSentIds } = await startSender({ queuedCount: 3 });

  expect(listSentIds()).toEqual(['1', '2', '3']);
});

test('empties a queue of several batches', async () => {
  const { stats, listQueuedIds } = await startSender({ queuedCount: 45 });

  expect(stats.events).toHaveLength(45);
  expect(await listQueuedIds()).toEqual([]);
});

test('queues an event without a request while offline', async () => {
  const { sender, stats, listQueuedIds } = await startSender({ isOnline: false });

  sender.recordOpen('ldl');
  await advanceTime();

  expect(await listQueuedIds()).toEqual(['ldl']);
  expect(stats.requestCount).toBe(0);
});

test('flushes on reconnection', async () => {
  const { network, listSentIds } = await startSender({ queuedCount: 2, isOnline: false });

  network.setOnline(true);
  await advanceTime();

  expect(listSentIds()).toEqual(['1', '2']);
});

test('starts no second flush while one is running', async () => {
  const { response, acceptRequest } = createPendingResponse();
  const { network, listSentIds } = await startSender({ queuedCount: 2, responses: [response] });

  network.setOnline(true);
  await advanceTime();
  acceptRequest();
  await advanceTime();

  expect(listSentIds()).toEqual(['1', '2']);
});

test('keeps only the unsent events after a failure', async () => {
  const { listQueuedIds } = await startSender({
    queuedCount: 3,
    responses: ['accepted', SERVER_ERROR],
  });

  expect(await listQueuedIds()).toEqual(['2', '3']);
});

test.each([
  [29_999, 1],
  [30_000, 2],
  [89_999, 2],
  [90_000, 3],
  [210_000, 4],
])(
  'doubles the retry delay from 30 s: after %i ms, %i requests',
  async (elapsedMs, expectedCount) => {
    const { stats } = await startSender({ queuedCount: 1, responses: Array(9).fill(SERVER_ERROR) });

    await advanceTime(elapsedMs);

    expect(stats.requestCount).toBe(expectedCount);
  },
);

test('limits the retry delay to 30 minutes', async () => {
  const { stats } = await startSender({ queuedCount: 1, responses: Array(20).fill(SERVER_ERROR) });

  // The first six retries take 31.5 minutes, and four more take two hours.
  await advanceTime(151.5 * 60_000);

  expect(stats.requestCount).toBe(11);
});

test('a new event does not shorten the retry delay', async () => {
  const { sender, stats } = await startSender({ queuedCount: 1, responses: [SERVER_ERROR] });

  sender.recordOpen('ldl');
  await advanceTime();

  expect(stats.requestCount).toBe(1);
});

test('a refusal drops the rest of its batch of 20 and no later event', async () => {
  const { listSentIds } = await startSender({
    queuedCount: 22,
    responses: ['accepted', 'refused'],
  });

  expect(listSentIds()).toEqual(['1', '21', '22']);
});

test('queues nothing without an endpoint', async () => {
  const { sender, listQueuedIds } = await startSender({ getStats: () => null });

  sender.recordOpen('ldl');
  await advanceTime();

  expect(await listQueuedIds()).toEqual([]);
});

test('keeps the newest 5,000 events', async () => {
  const { sender, listQueuedIds } = await startSender({ queuedCount: 5000, isOnline: false });

  sender.recordOpen('ldl');
  await advanceTime();

  const queuedIds = await listQueuedIds();
  expect([queuedIds.length, queuedIds[0], queuedIds.at(-1)]).toEqual([5000, '2', 'ldl']);
});

test('sends no more of a batch once it is stopped', async () => {
  const { response, acceptRequest } = createPendingResponse();
  const { sender, listSentIds } = await startSender({ queuedCount: 3, responses: [response] });

  sender.stopSending();
  acceptRequest();
  await advanceTime();

  expect(listSentIds()).toEqual(['1']);
});

test('does not retry once it is stopped', async () => {
  const { sender, stats } = await startSender({ queuedCount: 1, responses: [SERVER_ERROR] });

  sender.stopSending();
  await advanceTime(30_000);

  expect(stats.requestCount).toBe(1);
});
