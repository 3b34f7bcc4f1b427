import type { ReactNode } from 'react';

import { findResult } from '@/domain/tool/result';
import { burnsDefinition } from '@/domain/tools/burns/definition';
import { useEvaluation } from '@/features/tool/session-context';
import { DetailCard } from '@/ui/detail-card';

import { FluidTimeline } from './fluid-timeline';
import { ReferralCard } from './referral-card';

export function BurnsOutput(): ReactNode {
  const { outcome } = useEvaluation(burnsDefinition);
  const output = findResult(outcome)?.output;
  return (
    <>
      {output?.fluids && (
        <DetailCard group={output.fluids.group}>
          <FluidTimeline plan={output.fluids.plan} />
        </DetailCard>
      )}
      {output && <DetailCard group={output.areaGroup} />}
      <ReferralCard burn={output?.burn} />
    </>
  );
}
