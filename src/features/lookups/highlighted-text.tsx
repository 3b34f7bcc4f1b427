import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText } from 'react-native';

import { highlightCode, highlightText } from '@/domain/search/highlight';
import { useColors } from '@/ui/theme';

/** A context, so that a key that leaves a row in its position renders only that row's highlights. */
export const QueryWordsContext = createContext<readonly string[]>([]);

/** The children of a Text. A match inherits that Text's font, so that typing reflows nothing. */
export function HighlightedText({ text, isCode }: { text: string; isCode?: boolean }): ReactNode {
  const colors = useColors();
  const queryWords = use(QueryWordsContext);
  const segments = isCode ? highlightCode(text, queryWords) : highlightText(text, queryWords);
  const matchStyle = { color: colors.primary, backgroundColor: colors.primarySoft };
  return segments.map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={matchStyle}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}
