export function createFakeLabelServices() {
  return {};
}
