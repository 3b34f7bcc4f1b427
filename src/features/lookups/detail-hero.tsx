import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/ui/gradient-fill';
import { Text } from '@/ui/text';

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
  const isTitleLarge = !code && title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <View className="gap-1 overflow-hidden rounded-result border border-result-border bg-result-end p-margin">
      <GradientFill />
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
    </View>
  );
}
