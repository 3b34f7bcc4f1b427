import { createElement } from 'react';

import { createFakeLabelSource, type LabelOutcome } from '../dev/fake-label-source';

export const LABEL_PAGE_NAME = 'Página da bula';

/** Tests set `labels.outcome`, and fire `load` or `error` on the element named LABEL_PAGE_NAME. */
export function createFakeLabelServices() {
  const labels: { outcome: LabelOutcome } = { outcome: 'page' };
  return {
    labels,
    labelSource: createFakeLabelSource(() => labels.outcome),
    LabelPage: (props) => createElement('View', { ...props, 'aria-label': LABEL_PAGE_NAME }),
    openInBrowser: jest.fn(async () => {}),
  };
}
