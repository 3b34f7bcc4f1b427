import Ruler from 'lucide-react-native/icons/ruler';
import { Fragment, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findResult } from '@/domain/tool/result';
import { lengthTapeDefinition } from '@/domain/tools/length-tape/definition';
import { buildRows, type TapePatient } from '@/domain/tools/length-tape/rows';
import { type Situation, SITUATIONS, TAPE_GROUPS } from '@/domain/tools/length-tape/situations';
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

function SituationGroups({
  situation,
  patient,
}: {
  situation: Situation;
  patient: TapePatient;
}): ReactNode {
  const { t } = useTranslation('tape');
  const chipLabel = t(`situations.${situation}`);
  return TAPE_GROUPS.filter((group) => group.situation === situation).map(({ title, itemIds }) => (
    <Fragment key={title}>
      {title !== chipLabel && <SectionLabel className="mt-1 px-1">{title}</SectionLabel>}
      <CardList>
        {buildRows(itemIds, patient).map((row) => (
          <DoseRow key={row.label} {...row} />
        ))}
      </CardList>
    </Fragment>
  ));
}

/** The doses and equipment of one situation at a time. */
export function DoseTable(): ReactNode {
  const { t } = useTranslation('tape');
  const { outcome } = useEvaluation(lengthTapeDefinition);
  const [selectedSituation, setSelectedSituation] = useState<Situation>('arrest');
  const patient = findResult(outcome)?.output;
  const hasPatient = patient !== undefined;
  const finalSummary = useSessionState(selectFinalSummary);
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);

  // The form fills a small screen, and during an arrest nobody should have to scroll for a dose.
  useEffect(() => {
    if (hasPatient && finalSummary) scrollIntoView(viewRef.current);
  }, [hasPatient, finalSummary, scrollIntoView]);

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
      {patient ? (
        <SituationGroups situation={selectedSituation} patient={patient} />
      ) : (
        <Banner
          severity="neutral"
          icon={Ruler}
          title={t('empty.title')}
          text={t('empty.message')}
        />
      )}
    </View>
  );
}
