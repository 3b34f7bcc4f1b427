import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { TextSegment } from '@/domain/search/highlight';
import { useColors } from '@/ui/theme';

/** The children of a Text. A match inherits that Text's font, so that typing reflows nothing. */
export function HighlightedText({ segments }: { segments: readonly TextSegment[] }): ReactNode {
  const colors = useColors();
  const matchStyle = { color: colors.primary, backgroundColor: colors.primarySoft };
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} style={matchStyle}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}
