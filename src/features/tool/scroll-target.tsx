import { type ReactNode, type RefObject, use, useDeferredValue, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { ScrollIntoViewContext } from './form-scroll-view';
import { useToolSession } from './session-context';

interface ScrollEffectProps {
  targetKey: string;
  viewRef: RefObject<View | null>;
}

function ScrollEffect({ targetKey, viewRef }: ScrollEffectProps): null {
  const scrollIntoView = use(ScrollIntoViewContext);
  // Deferred, so that the scroll measures the form after its deferred parts have changed height.
  const request = useDeferredValue(
    useStore(
      useToolSession().store,
      ({ scrollRequest }) => scrollRequest?.key === targetKey && scrollRequest,
    ),
  );
  useEffect(() => {
    if (request) scrollIntoView(viewRef.current);
  }, [request, scrollIntoView, viewRef]);
  return null;
}

/** A view that scrolls itself into view when the session requests targetKey. */
export function ScrollTarget({
  targetKey,
  children,
  ...props
}: ViewProps & { targetKey: string }): ReactNode {
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} collapsable={false} {...props}>
      {children}
      <ScrollEffect targetKey={targetKey} viewRef={viewRef} />
    </View>
  );
}
