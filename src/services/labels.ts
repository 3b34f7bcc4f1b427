import type { ComponentType } from 'react';

export interface LabelSource {
  /** Resolves to null when there is no label for labelSetId. */
  getLabelUrl(labelSetId: string): Promise<string | null>;
}

export interface LabelPageProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
}

export interface LabelServices {
  labelSource: LabelSource;
  /** Fills its parent with the page at url. */
  LabelPage: ComponentType<LabelPageProps>;
  openInBrowser(url: string): Promise<void>;
}
