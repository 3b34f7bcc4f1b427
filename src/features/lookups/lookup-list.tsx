import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { LookupRow, RowList } from '@/domain/lookups/lookup-row';
import { FIRST_PAGE_SIZE } from '@/domain/search/search-index';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { LookupRowButton } from './lookup-row-button';

const SCROLLING_DRAW_DISTANCE = 250;
const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 40 };
const GAP = 12;
const HEADER_STYLE = { gap: GAP, paddingBottom: GAP };
/** A new search replaces the rows; it does not insert any above the visible ones. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface LookupListProps {
  rows: RowList;
  header: ReactElement;
  footer?: ReactElement;
}

/** Draws rows as one card between header and footer, all of which scroll together. */
export function LookupList({ rows, header, footer }: LookupListProps): ReactNode {
  const listRef = useRef<FlashListRef<LookupRow>>(null);
  const [scrolledPage, setScrolledPage] = useState<{ rows: RowList; size: number }>();
  const hasScrolled = scrolledPage?.rows === rows;
  // FlashList lays out all of its data on each change, so it gets more only as the user scrolls.
  const listedCount = Math.min(rows.rowCount, hasScrolled ? scrolledPage.size : FIRST_PAGE_SIZE);
  const listedRows = useMemo(
    () => Array.from({ length: listedCount }, (_, position) => rows.readRow(position)),
    [listedCount, rows],
  );
  useLayoutEffect(() => listRef.current?.scrollToTop(), [rows]);

  function renderRow({ item, index }: ListRenderItemInfo<LookupRow>): ReactElement {
    const topClasses = index === 0 ? 'rounded-t-card' : 'border-t border-border';
    const bottomClasses = index === rows.rowCount - 1 ? 'rounded-b-card' : '';
    return <LookupRowButton row={item} className={`bg-surface ${topClasses} ${bottomClasses}`} />;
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
      ListHeaderComponent={header}
      ListHeaderComponentStyle={HEADER_STYLE}
      ListFooterComponent={footer}
      ListFooterComponentStyle={{ gap: GAP, paddingTop: rows.rowCount > 0 ? GAP : 0 }}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
