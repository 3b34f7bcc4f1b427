/** Everything that statistics send. */
interface StatsEvent {
  toolId: string;
  event: 'open';
  /** ISO 8601, in UTC. */
  at: string;
}

export interface Stats {
  /**
   * Resolves to `refused` on a 4xx response, which a retry cannot change.
   * Rejects on a 5xx response, a timeout or a network error.
   */
  send(event: StatsEvent): Promise<'accepted' | 'refused'>;
}

export interface StatsServices {
  /** Returns null when no endpoint is configured. A function, so that axios and zod load on first use. */
  getStats(): Stats | null;
}
