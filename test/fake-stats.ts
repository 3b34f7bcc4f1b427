export function createFakeStatsServices() {
  return {};
}
