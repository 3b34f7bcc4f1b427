import type { LabelServices } from './labels';

export function createLabelServices(): LabelServices {
  return {};
}
