import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Step } from '@/domain/tool/steps';
import { typesetFormula } from '@/domain/tool/typeset-formula';
import { Text } from '@/ui/text';

import { FormulaLine } from './formula-line';
import { LookupTable } from './lookup-table';
import { SumList, SumScheme } from './sum-list';

function StepBody({ step, showsValues }: { step: Step; showsValues: boolean }): ReactNode {
  switch (step.kind) {
    case 'formula':
      return (
        <>
          <FormulaLine boxes={typesetFormula(step, 'symbols')} />
          {showsValues && (
            <FormulaLine boxes={typesetFormula(step, 'values')} result={step.result} />
          )}
        </>
      );
    case 'table':
      return showsValues && <LookupTable step={step} />;
    case 'sum':
      return showsValues ? <SumList step={step} /> : <SumScheme step={step} />;
    case 'text':
      return null;
  }
}

interface StepListProps {
  steps: readonly Step[];
  /** When false, only titles, explanations and symbols appear. */
  showsValues: boolean;
}

export const StepList = memo(function StepList({ steps, showsValues }: StepListProps) {
  return steps.map((step, index) => (
    <View key={index} className="flex-row gap-2.5">
      <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-primary-soft">
        <Text size="label" font="strong" color="primary">
          {index + 1}
        </Text>
      </View>
      <View className="flex-1 gap-1.5">
        <Text font="strong">{step.title}</Text>
        {step.explanation ? (
          <Text size="caption" color="muted">
            {step.explanation}
          </Text>
        ) : null}
        <StepBody step={step} showsValues={showsValues} />
        {showsValues && step.note ? <Text size="caption">{step.note}</Text> : null}
      </View>
    </View>
  ));
});
