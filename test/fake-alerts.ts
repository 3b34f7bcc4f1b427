export function createFakeAlertServices() {
  return {};
}
