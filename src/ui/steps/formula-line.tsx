import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { StepResult } from '@/domain/tool/steps';
import { formatStepResult, type FormulaBox, splitAtOperators } from '@/domain/tool/typeset-formula';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** IBM Plex Mono has no Greek letters. */
const GREEK_LETTER = /[\u0370-\u03FF]/;

interface Appearance {
  color: 'text' | 'muted';
  size: 'body' | 'label';
}

function describeBoxes(boxes: readonly FormulaBox[], t: TFunction<'tool'>): string {
  function describeBox(box: FormulaBox): string {
    switch (box.type) {
      case 'text':
      case 'operator':
        return box.text;
      case 'fraction':
        return `(${describeBoxes(box.numerator, t)}) ${t('steps.dividedBy')} (${describeBoxes(box.denominator, t)})`;
      case 'exponent':
        return `${t('steps.raisedTo')} (${describeBoxes(box.content, t)})`;
      case 'radical':
        return `${t(box.index ? 'steps.cubeRoot' : 'steps.squareRoot')} (${describeBoxes(box.content, t)})`;
    }
  }
  return boxes.map(describeBox).join(' ');
}

function BoxRun({
  boxes,
  ...appearance
}: Appearance & { boxes: readonly FormulaBox[] }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center">
      {boxes.map((box, index) => (
        <Box key={index} box={box} {...appearance} />
      ))}
    </View>
  );
}

/** Lays out boxes in a row that wraps before an operator. */
function BoxRow({
  boxes,
  className = '',
  children,
  ...appearance
}: Appearance & {
  boxes: readonly FormulaBox[];
  className?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className={`flex-row flex-wrap items-center gap-x-1.5 gap-y-1 ${className}`}>
      {splitAtOperators(boxes).map((run, index) => (
        <BoxRun key={index} boxes={run} {...appearance} />
      ))}
      {children}
    </View>
  );
}

function Box({ box, ...appearance }: Appearance & { box: FormulaBox }): ReactNode {
  const colors = useColors();
  switch (box.type) {
    case 'operator':
      return (
        <Text font="mono" className="mr-1.5" {...appearance}>
          {box.text}
        </Text>
      );
    case 'text':
      if (!box.isInput)
        return (
          <Text font={GREEK_LETTER.test(box.text) ? 'regular' : 'mono'} {...appearance}>
            {box.text}
          </Text>
        );
      return (
        <View className="rounded-md bg-primary-soft px-1">
          <Text font="monoStrong" size={appearance.size} color="primary">
            {box.text}
          </Text>
        </View>
      );
    case 'fraction':
      return (
        <View className="shrink gap-0.5 px-0.5">
          <BoxRow boxes={box.numerator} className="justify-center" {...appearance} />
          <View className="h-px bg-control-border" />
          <BoxRow boxes={box.denominator} className="justify-center" {...appearance} />
        </View>
      );
    case 'exponent':
      return (
        <BoxRow boxes={box.content} className="-top-[7px]" color={appearance.color} size="label" />
      );
    case 'radical':
      return (
        <View className="mt-0.5 shrink flex-row">
          {box.index ? (
            <Text font="mono" size="label" color={appearance.color} className="-mr-1.5 -mt-1">
              {box.index}
            </Text>
          ) : null}
          <View className="w-3">
            <Svg
              width="100%"
              height="100%"
              viewBox="0 0 12 24"
              preserveAspectRatio="none"
              style={StyleSheet.absoluteFill}
            >
              <Path d="M0 15l3-2l3.5 10L12 0" fill="none" stroke={colors.controlBorder} />
            </Svg>
          </View>
          <BoxRow
            boxes={box.content}
            className="shrink border-t border-control-border px-0.5 pt-0.5"
            {...appearance}
          />
        </View>
      );
  }
}

/** One typeset formula: in symbols, or with values when it has a result. */
export function FormulaLine({
  boxes,
  result,
}: {
  boxes: readonly FormulaBox[];
  result?: StepResult;
}): ReactNode {
  const { t } = useTranslation('tool');
  const resultParts = result && formatStepResult(result);
  const resultText = resultParts && `${resultParts.sign}\u00A0${resultParts.text}`;
  return (
    <View
      accessible
      role="img"
      aria-label={[describeBoxes(boxes, t), resultText].filter(Boolean).join(' ')}
    >
      <BoxRow boxes={boxes} color={result ? 'text' : 'muted'} size="body">
        {resultText ? <Text font="monoStrong">{resultText}</Text> : null}
      </BoxRow>
    </View>
  );
}
