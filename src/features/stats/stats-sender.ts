import type { Services } from '@/services/services';
import type { Stats } from '@/services/stats';
import type { Database } from '@/storage/database';
import {
  dequeueEvents,
  enqueueEvent,
  listQueuedEvents,
  type QueuedEvent,
} from '@/storage/stats-queue';

const BATCH_SIZE = 20;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

export interface StatsSender {
  recordOpen(toolId: string): void;
  /** Cancels the pending retry and ends the current flush after its request in flight. */
  stopSending(): void;
}

/** Flushes the queue now, on each reconnection and after each new event, until it is stopped. */
export function startStatsSender(
  database: Database,
  { getStats, getNowMs, network }: Services,
): StatsSender {
  let isStopped = false;
  let isFlushing = false;
  let failureCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Dequeues each event as it is accepted, so that a failure later in batch repeats none. */
  async function sendBatch(stats: Stats, batch: readonly QueuedEvent[]): Promise<void> {
    for (const { id, toolId, openedAtMs } of batch) {
      if (isStopped) return;
      const at = new Date(openedAtMs).toISOString();
      if ((await stats.send({ toolId, event: 'open', at })) === 'refused') {
        return dequeueEvents(database, Math.max(...batch.map((event) => event.id)));
      }
      await dequeueEvents(database, id);
    }
  }

  async function sendQueuedEvents(): Promise<void> {
    while (!isStopped && (await network.isOnline())) {
      const batch = await listQueuedEvents(database, BATCH_SIZE);
      if (batch.length === 0) return;
      const stats = getStats();
      if (!stats) return;
      await sendBatch(stats, batch);
    }
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimeoutId = setTimeout(flushQueue, delayMs);
  }

  async function flushQueue(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimeoutId);
    try {
      await sendQueuedEvents();
      failureCount = 0;
    } catch {
      if (!isStopped) scheduleRetry();
    }
    isFlushing = false;
  }

  async function queueOpenEvent(toolId: string): Promise<void> {
    if (!getStats()) return;
    await enqueueEvent(database, toolId, getNowMs());
    if (failureCount === 0) await flushQueue();
  }

  const unsubscribe = network.subscribe((isOnline) => {
    if (isOnline) void flushQueue();
  });
  void flushQueue();

  return {
    // The user did not ask for this write, so its failure must not interrupt a calculation.
    recordOpen: (toolId) => void queueOpenEvent(toolId).catch(() => undefined),
    stopSending() {
      isStopped = true;
      clearTimeout(retryTimeoutId);
      unsubscribe();
    },
  };
}
