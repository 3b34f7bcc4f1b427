import type { LabelServices } from '@/services/labels';

export function createLabelStandIns(): Partial<LabelServices> {
  return {};
}
