/**
 * Creates a Stats that records the accepted events in `events`. Each request takes the next of
 * `responses`: 'accepted', 'refused', an Error to reject with, or a promise of one of these.
 * It accepts every request once `responses` is empty.
 */
function createFakeStats() {
  const stats = {
    events: [],
    responses: [],
    requestCount: 0,
    async send(event) {
      stats.requestCount += 1;
      const response = await (stats.responses.shift() ?? 'accepted');
      if (response instanceof Error) throw response;
      if (response === 'accepted') stats.events.push(event);
      return response;
    },
  };
  return stats;
}

export function createFakeStatsServices() {
  const stats = createFakeStats();
  return { stats, getStats: jest.fn(() => stats) };
}
