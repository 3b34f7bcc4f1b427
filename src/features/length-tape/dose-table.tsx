import Ruler from 'lucide-react-native/icons/ruler';
import { Fragment, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findResult } from '@/domain/tool/result';
import { lengthTapeDefinition } from '@/domain/tools/length-tape/definition';
import { type Situation, SITUATIONS } from '@/domain/tools/length-tape/situations';
import { ScrollIntoViewContext } from '@/features/tool/form-scroll-view';
import { useEvaluation, useSessionState } from '@/features/tool/session-context';
import type { SessionState } from '@/features/tool/tool-session';
import { Banner } from '@/ui/banner';
import { CardList } from '@/ui/card';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';

import { DoseRow } from './dose-row';

/** Returns the card's line on the weight in use, once the user has nothing left to type or confirm. */
function selectFinalSummary({
  evaluation: { outcome },
  activeKey,
  origin,
}: SessionState): string | undefined {
  if (origin !== 'user' || activeKey !== undefined || outcome.status !== 'complete')
    return undefined;
  const { notices = [], summary } = outcome.result;
  return notices.some(({ action }) => action) ? undefined : summary;
}

/** The doses and equipment of one situation at a time. */
export function DoseTable(): ReactNode {
  const { t } = useTranslation('tape');
  const { outcome } = useEvaluation(lengthTapeDefinition);
  const [selectedSituation, setSelectedSituation] = useState<Situation>('arrest');
  const groups = findResult(outcome)?.output;
  const hasGroups = groups !== undefined;
  const finalSummary = useSessionState(selectFinalSummary);
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);

  // The form fills a small screen, and during an arrest nobody should have to scroll for a dose.
  useEffect(() => {
    if (hasGroups && finalSummary) scrollIntoView(viewRef.current);
  }, [hasGroups, finalSummary, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-3">
      <ChipRow>
        {SITUATIONS.map((situation) => (
          <Chip
            key={situation}
            role="radio"
            label={t(`situations.${situation}`)}
            isSelected={situation === selectedSituation}
            onPress={() => setSelectedSituation(situation)}
          />
        ))}
      </ChipRow>
      {!groups && (
        <Banner
          severity="neutral"
          icon={Ruler}
          title={t('empty.title')}
          text={t('empty.message')}
        />
      )}
      {groups
        ?.filter(({ situation }) => situation === selectedSituation)
        .map(({ situation, title, rows }) => (
          <Fragment key={title}>
            {title !== t(`situations.${situation}`) && (
              <SectionLabel className="mt-1 px-1">{title}</SectionLabel>
            )}
            <CardList>
              {rows.map((row) => (
                <DoseRow key={row.label} {...row} />
              ))}
            </CardList>
          </Fragment>
        ))}
    </View>
  );
}
