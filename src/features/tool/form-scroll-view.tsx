import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { clampValue } from '@/domain/numbers/arithmetic';

const SCROLL_MARGIN = 12;

/** Scrolls the least distance that shows target, or its top when it is taller than the viewport. */
export const ScrollIntoViewContext = createContext<(target: View | null) => void>(() => undefined);

export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  const scrollIntoView = useCallback((target: View | null) => {
    if (!contentRef.current) return;
    target?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      viewportRef.current?.measure(async (_x, _y, _viewportWidth, viewportHeight) => {
        const minOffset = top + height + SCROLL_MARGIN - viewportHeight;
        const offset = clampValue(offsetRef.current, minOffset, top - SCROLL_MARGIN);
        if (offset === offsetRef.current) return;
        const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
        scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
      });
    });
  }, []);

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={contentRef} collapsable={false} className="gap-3 px-margin pb-5 pt-3">
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScrollView>
    </View>
  );
}
