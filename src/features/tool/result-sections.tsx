import { type ComponentType, memo, type ReactNode, useDeferredValue } from 'react';

import type { Outcome, ToolResult } from '@/domain/tool/result';
import { Banner } from '@/ui/banner';
import { DetailCard } from '@/ui/detail-card';
import { useHasPainted } from '@/ui/use-has-painted';

import { bindAction } from './bind-action';
import { GuideCards } from './guide-cards';
import { InterpretationCard } from './interpretation-card';
import {
  DeferredEvaluationContext,
  useEvaluation,
  useSessionState,
  useToolSession,
} from './session-context';
import { StepsCard } from './steps-card';

function getSecondaryResults(outcome: Outcome): Pick<ToolResult, 'notices' | 'details'> {
  if (outcome.status === 'complete') return outcome.result;
  return outcome.status === 'notApplicable' ? outcome : {};
}

function Notices(): ReactNode {
  const session = useToolSession();
  const { outcome, preview } = useEvaluation(session.definition);
  const notices = [...(preview.notices ?? []), ...(getSecondaryResults(outcome).notices ?? [])];
  return notices.map(({ severity, text, action }) => (
    <Banner key={text} severity={severity} text={text} action={bindAction(session, action)} />
  ));
}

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
