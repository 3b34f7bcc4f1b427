import type { AlertServices } from './alerts';

export function createAlertServices(): AlertServices {
  return {};
}
