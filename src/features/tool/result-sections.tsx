import { type ComponentType, memo, type ReactNode, useDeferredValue } from 'react';

import { getSecondaryResults } from '@/domain/tool/notices';
import { DetailCard } from '@/ui/detail-card';
import { useHasPainted } from '@/ui/use-has-painted';

import { GuideCards } from './guide-cards';
import { InterpretationCard } from './interpretation-card';
import { Notices } from './notices';
import {
  DeferredEvaluationContext,
  useEvaluation,
  useSessionState,
  useToolSession,
} from './session-context';
import { StepsCard } from './steps-card';

/** The standard cards of secondary results, for an Output view that adds to them. */
export function ResultDetails(): ReactNode {
  const { outcome } = useEvaluation(useToolSession().definition);
  return getSecondaryResults(outcome).details?.map((group) => (
    <DetailCard key={group.title} group={group} />
  ));
}

const Sections = memo(function Sections({ Output }: { Output: ComponentType }) {
  return (
    <>
      <Notices />
      <Output />
      <StepsCard />
      <InterpretationCard />
      <GuideCards />
    </>
  );
});

/** Everything under the form. It renders after the field and the result card, so typing stays fast. */
export function ResultSections({ Output = ResultDetails }: { Output?: ComponentType }): ReactNode {
  const [evaluation] = useSessionState((state) => [state.evaluation] as const);
  const deferredEvaluation = useDeferredValue(evaluation);
  const hasPainted = useHasPainted();
  return (
    <DeferredEvaluationContext value={deferredEvaluation}>
      {hasPainted && <Sections Output={Output} />}
    </DeferredEvaluationContext>
  );
}
