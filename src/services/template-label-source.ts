import { LABEL_ID_PLACEHOLDER, readConfig } from './config';
import type { LabelSource } from './labels';

/** Reads the configuration on request, which keeps its schema library out of start-up. */
export const templateLabelSource: LabelSource = {
  async getLabelUrl(labelSetId) {
    const { labelUrlTemplate } = readConfig();
    return (
      labelUrlTemplate?.replaceAll(LABEL_ID_PLACEHOLDER, encodeURIComponent(labelSetId)) ?? null
    );
  },
};
