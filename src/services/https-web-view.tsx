import { type ReactNode, useEffect } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { LabelPageProps } from './labels';

const HTTPS_URL = /^https:\/\//i;
/** The addresses of a frame whose content its own page supplies. */
const INLINE_FRAME_URL = /^about:(blank|srcdoc)$/;
/** The library hands any URL outside its list to another app, so every URL must reach the check. */
const ALL_ORIGINS = ['*'];

type HttpsWebViewProps = Pick<WebViewProps, 'source'> & Omit<LabelPageProps, 'url'>;

/** A web view that follows only https links and redirects. */
export function HttpsWebView({ source, onLoad, onError }: HttpsWebViewProps): ReactNode {
  return (
    <WebView
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => HTTPS_URL.test(url) || INLINE_FRAME_URL.test(url)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

export function HttpsLabelPage({ url, onLoad, onError }: LabelPageProps): ReactNode {
  // Android does not call onShouldStartLoadWithRequest for the first page.
  const isAllowed = HTTPS_URL.test(url);
  useEffect(() => {
    if (!isAllowed) onError();
  }, [isAllowed, onError]);
  return isAllowed && <HttpsWebView source={{ uri: url }} onLoad={onLoad} onError={onError} />;
}
