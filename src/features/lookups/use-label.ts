import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

const TIMEOUT_MS = 8000;

type LabelStatus = 'loading' | 'slow' | 'loaded' | 'unavailable';

interface Label {
  status: LabelStatus;
  url?: string;
  markLoaded: () => void;
  markUnavailable: () => void;
}

/** Makes one attempt at a label. The timeout covers both the request and the load of its page. */
export function useLabel(labelSetId: string): Label {
  const { labelSource } = useServices();
  const [status, setStatus] = useState<LabelStatus>('loading');
  const [url, setUrl] = useState<string>();
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);
  // A web view reports the load of the error page that follows a refusal.
  const markLoaded = useCallback(
    () => setStatus((current) => (current === 'unavailable' ? current : 'loaded')),
    [],
  );

  useEffect(() => {
    labelSource
      .getLabelUrl(labelSetId)
      .then((labelUrl) => (labelUrl ? setUrl(labelUrl) : markUnavailable()), markUnavailable);
    const timeoutId = setTimeout(
      () => setStatus((current) => (current === 'loading' ? 'slow' : current)),
      TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [labelSetId, labelSource, markUnavailable]);

  return { status, url, markLoaded, markUnavailable };
}
