import type { AlertServices } from '@/services/alerts';

export function createPreviewAlertServices(): Partial<AlertServices> {
  return {};
}
