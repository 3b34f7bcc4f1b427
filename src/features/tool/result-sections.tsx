import type { ComponentType, ReactNode } from 'react';

import { getSecondaryResults } from '@/domain/tool/notices';
import { DetailCard } from '@/ui/detail-card';
import { useHasPainted } from '@/ui/use-has-painted';

import { GuideCards } from './guide-cards';
import { InterpretationCard } from './interpretation-card';
import { Notices } from './notices';
import { useEvaluation, useToolSession } from './session-context';
import { StepsCard } from './steps-card';

/** The standard cards of secondary results, for an Output view that adds to them. */
export function ResultDetails(): ReactNode {
  const { outcome } = useEvaluation(useToolSession().definition);
  return getSecondaryResults(outcome).details?.map((group) => (
    <DetailCard key={group.title} group={group} />
  ));
}

/** Everything under the form. It mounts after the screen's first frame. */
export function ResultSections({ Output = ResultDetails }: { Output?: ComponentType }): ReactNode {
  if (!useHasPainted()) return null;
  return (
    <>
      <Notices />
      <Output />
      <StepsCard />
      <InterpretationCard />
      <GuideCards />
    </>
  );
}
