import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { HttpsWebView } from '@/services/https-web-view';
import type { LabelPageProps, LabelServices } from '@/services/labels';

import { createFakeLabelSource, type LabelOutcome, readPageHtml } from './fake-label-source';

declare global {
  /** Set it in the debugger's console to try a failure of the label source. */
  var fakeLabelOutcome: LabelOutcome | undefined;
}

/** react-native-webview draws nothing in a browser. */
function FramePage({ url, onLoad }: LabelPageProps): ReactNode {
  return (
    <iframe
      title="Bula"
      sandbox=""
      srcDoc={readPageHtml(url)}
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** Shows the fake's page, which has no https address, in the phone's real web view. */
function LocalPage({ url, ...handlers }: LabelPageProps): ReactNode {
  return <HttpsWebView source={{ html: readPageHtml(url) }} {...handlers} />;
}

export function createLabelStandIns(): Pick<LabelServices, 'labelSource' | 'LabelPage'> {
  return {
    labelSource: createFakeLabelSource(() => globalThis.fakeLabelOutcome ?? 'page'),
    LabelPage: Platform.OS === 'web' ? FramePage : LocalPage,
  };
}
