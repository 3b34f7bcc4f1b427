import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StepResult } from '@/domain/tool/steps';
import {
  DELIMITER_SIGNS,
  formatStepResult,
  type FormulaBox,
  splitAtLineBreaks,
} from '@/domain/tool/typeset-formula';
import { arePropsEqual } from '@/ui/are-props-equal';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { StretchedSign } from './stretched-sign';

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
      case 'separator':
        return box.text;
      case 'group': {
        const { opening, closing } = DELIMITER_SIGNS[box.delimiter];
        return `${opening} ${describeBoxes(box.content, t)} ${closing}`;
      }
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
  const [firstBox] = boxes;
  if (boxes.length === 1 && firstBox?.type === 'text')
    return <Box box={firstBox} {...appearance} />;
  return (
    <View className="max-w-full flex-row items-center">
      {boxes.map((box, index) => (
        <Box key={index} box={box} {...appearance} />
      ))}
    </View>
  );
}

function BoxGroup(props: Appearance & { boxes: readonly FormulaBox[] }): ReactNode {
  const canWrap = splitAtLineBreaks(props.boxes).length > 1;
  return canWrap ? <BoxRow className="max-w-full" {...props} /> : <BoxRun {...props} />;
}

/** Lays out boxes in a row that wraps between groups, and inside a group only when it is too long. */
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
    <View className={`flex-row flex-wrap items-center gap-x-1.5 gap-y-2 ${className}`}>
      {splitAtLineBreaks(boxes).map((group, index) => (
        <BoxGroup key={index} boxes={group} {...appearance} />
      ))}
      {children}
    </View>
  );
}

function Box({ box, ...appearance }: Appearance & { box: FormulaBox }): ReactNode {
  const lineColor = useColors()[appearance.color];
  switch (box.type) {
    case 'operator':
      return (
        <Text font="mono" className={appearance.size === 'body' ? 'mr-1.5' : ''} {...appearance}>
          {box.text}
        </Text>
      );
    case 'separator':
      return (
        <Text font="mono" {...appearance}>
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
        <Text
          font="monoStrong"
          size={appearance.size}
          color="primary"
          className="rounded-md bg-primary-soft px-1"
        >
          {box.text}
        </Text>
      );
    case 'fraction':
      return (
        <View className="shrink gap-0.5 px-0.5">
          <BoxRow boxes={box.numerator} className="justify-center px-0.5" {...appearance} />
          <View className="h-px" style={{ backgroundColor: lineColor }} />
          <BoxRow boxes={box.denominator} className="justify-center px-0.5" {...appearance} />
        </View>
      );
    case 'group':
      return (
        <View className="shrink flex-row">
          <StretchedSign sign={DELIMITER_SIGNS[box.delimiter].opening} color={lineColor} />
          <BoxRow boxes={box.content} className="shrink" {...appearance} />
          <StretchedSign sign={DELIMITER_SIGNS[box.delimiter].closing} color={lineColor} />
        </View>
      );
    case 'exponent':
      // A run is as tall as the exponent's base, so its top is the top of the base.
      return (
        <View className="-top-1 self-start">
          <BoxRun boxes={box.content} color={appearance.color} size="label" />
        </View>
      );
    case 'radical':
      return (
        <View className="mt-0.5 shrink flex-row">
          {box.index ? (
            <Text font="mono" size="label" color={appearance.color} className="-mr-1.5 -mt-1">
              {box.index}
            </Text>
          ) : null}
          <StretchedSign sign="√" color={lineColor} />
          <View className="shrink border-t px-0.5 pt-0.5" style={{ borderColor: lineColor }}>
            <BoxRow boxes={box.content} {...appearance} />
          </View>
        </View>
      );
  }
}

interface FormulaLineProps {
  boxes: readonly FormulaBox[];
  result?: StepResult;
}

/** One typeset formula: in symbols, or with values when it has a result. */
export const FormulaLine = memo(function FormulaLine({ boxes, result }: FormulaLineProps) {
  const { t } = useTranslation('tool');
  const resultParts = result && formatStepResult(result);
  const resultText = resultParts && `${resultParts.sign}\u00A0${resultParts.text}`;
  return (
    <View
      accessible
      role="img"
      className="py-0.5"
      aria-label={[describeBoxes(boxes, t), resultText].filter(Boolean).join(' ')}
    >
      <BoxRow boxes={boxes} color={result ? 'text' : 'muted'} size="body">
        {resultText ? <Text font="monoStrong">{resultText}</Text> : null}
      </BoxRow>
    </View>
  );
}, arePropsEqual);
