import { type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findResult } from '@/domain/tool/result';
import { snapDefinition, type SnapOutput } from '@/domain/tools/snap-iv/definition';
import { SNAP_STRINGS } from '@/domain/tools/snap-iv/strings';
import { ScrollIntoViewContext } from '@/features/tool/form-scroll-view';
import { useEvaluation, useToolSession } from '@/features/tool/session-context';
import { DetailCard } from '@/ui/detail-card';

import { MeanBar } from './mean-bar';

function SubscaleCards({ countGroup, meanRows }: SnapOutput): ReactNode {
  const { t } = useTranslation('snap');
  const session = useToolSession();
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);

  // The cards mount with the last answer, which can be several screens above them.
  useEffect(() => {
    if (session.store.getState().origin === 'user') scrollIntoView(viewRef.current);
  }, [session, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-3">
      <DetailCard group={countGroup} />
      <DetailCard group={{ title: SNAP_STRINGS.meanTitle, rows: [], footnote: t('limitSource') }}>
        {meanRows.map((row) => (
          <MeanBar key={row.label} {...row} />
        ))}
      </DetailCard>
    </View>
  );
}

export function SnapResults(): ReactNode {
  const { outcome } = useEvaluation(snapDefinition);
  const output = findResult(outcome)?.output;
  return output && <SubscaleCards {...output} />;
}
