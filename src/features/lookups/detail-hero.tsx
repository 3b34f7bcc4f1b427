import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADII, SCREEN_MARGIN } from '@/ui/tokens';

/** A longer title takes a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 70;

interface DetailHeroProps {
  label: string;
  code?: string;
  title: string;
  caption?: string;
}

/** The gradient card that opens a detail page. Unlike a result card, it grows with its text. */
export function DetailHero({ label, code, title, caption }: DetailHeroProps): ReactNode {
  const colors = useColors();
  const isTitleLarge = !code && title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <LinearGradient
      colors={[colors.resultStart, colors.resultEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        gap: 4,
        padding: SCREEN_MARGIN,
        borderRadius: RADII.result,
        borderWidth: 1,
        borderColor: colors.resultBorder,
      }}
    >
      <Text size="label" font="strong" color="resultMuted" className="uppercase tracking-[0.6px]">
        {label}
      </Text>
      {code ? (
        <Text selectable size="result" font="monoStrong" color="resultText">
          {code}
        </Text>
      ) : null}
      <Text
        selectable
        role="heading"
        size={isTitleLarge ? 'large' : 'header'}
        font={isTitleLarge ? 'display' : 'strong'}
        color="resultText"
      >
        {title}
      </Text>
      {caption ? <Text color="resultMuted">{caption}</Text> : null}
    </LinearGradient>
  );
}
