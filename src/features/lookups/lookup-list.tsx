import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import type { LookupRow, RowList } from '@/domain/lookups/lookup-row';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { LookupRowButton } from './lookup-row-button';

/** FlashList lays out all of its data on each change, so it gets more only as the user scrolls. */
const FIRST_PAGE_SIZE = 30;
const SCROLLING_DRAW_DISTANCE = 250;
const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN };
/** A new search replaces the rows; it does not insert any above the visible ones. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface LookupListProps {
  rows: RowList;
  queryWords?: readonly string[];
  header: ReactNode;
  footer?: ReactNode;
}

/** Draws rows as one card between header and footer, all of which scroll together. */
export function LookupList({ rows, queryWords, header, footer }: LookupListProps): ReactNode {
  const listRef = useRef<FlashListRef<LookupRow>>(null);
  const [scrolledPage, setScrolledPage] = useState<{ rows: RowList; size: number }>();
  const hasScrolled = scrolledPage?.rows === rows;
  const listedCount = Math.min(rows.rowCount, hasScrolled ? scrolledPage.size : FIRST_PAGE_SIZE);
  const listedRows = useMemo(
    () => Array.from({ length: listedCount }, (_, position) => rows.readRow(position)),
    [listedCount, rows],
  );
  useLayoutEffect(() => listRef.current?.scrollToTop(), [rows]);

  function renderRow({ item, index }: ListRenderItemInfo<LookupRow>): ReactElement {
    const topClasses = index === 0 ? 'rounded-t-card' : 'border-t border-border';
    const bottomClasses = index === rows.rowCount - 1 ? 'rounded-b-card' : '';
    return (
      <View className={`overflow-hidden bg-surface ${topClasses} ${bottomClasses}`}>
        <LookupRowButton row={item} queryWords={queryWords} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={listedRows}
      renderItem={renderRow}
      // Until the user scrolls, a key press draws only the rows on screen.
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : 0}
      onScrollBeginDrag={() => {
        if (!hasScrolled) setScrolledPage({ rows, size: listedCount });
      }}
      onEndReached={() => {
        if (listedCount < rows.rowCount) setScrolledPage({ rows, size: listedCount * 2 });
      }}
      ListHeaderComponent={<View className="gap-3 pb-2">{header}</View>}
      ListFooterComponent={<View className="gap-3 pb-10 pt-2">{footer}</View>}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
