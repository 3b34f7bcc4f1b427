import { type ReactNode, use, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { ScrollIntoViewContext } from './form-scroll-view';
import { useSessionState } from './session-context';

/** A view that scrolls itself into view when the session requests targetKey. */
export function ScrollTarget({
  targetKey,
  ...props
}: ViewProps & { targetKey: string }): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  // The array makes the subscription compare requests by identity rather than by their keys.
  const [request] = useSessionState(({ scrollRequest }) => [
    scrollRequest?.key === targetKey && scrollRequest,
  ]);
  useEffect(() => {
    if (request) scrollIntoView(viewRef.current);
  }, [request, scrollIntoView]);

  return <View ref={viewRef} collapsable={false} {...props} />;
}
