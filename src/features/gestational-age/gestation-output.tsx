import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findResult } from '@/domain/tool/result';
import { DUE_AGE_DAYS } from '@/domain/tools/gestational-age/calculation';
import { gestationalAgeDefinition } from '@/domain/tools/gestational-age/definition';
import type { PregnancyTimeline } from '@/domain/tools/gestational-age/timeline';
import { ResultDetails } from '@/features/tool/result-sections';
import { useEvaluation } from '@/features/tool/session-context';
import { Card } from '@/ui/card';
import { CardHeading } from '@/ui/card-heading';
import { Text } from '@/ui/text';

import { MilestoneList } from './milestone-list';
import { TrimesterBar } from './trimester-bar';

function TimelineCard({ timeline }: { timeline: PregnancyTimeline }): ReactNode {
  const { t } = useTranslation('formulas');
  const remainingDays = DUE_AGE_DAYS - timeline.ageDays;
  return (
    <Card className="gap-3 p-4">
      <View>
        <CardHeading icon={CalendarRange} title={t('pregnancy.title')} />
        <Text size="caption" color="muted" className="ml-8">
          {remainingDays >= 0
            ? t('pregnancy.daysToDueDate', { count: remainingDays })
            : t('pregnancy.daysPastDueDate', { count: -remainingDays })}
        </Text>
      </View>
      <TrimesterBar ageDays={timeline.ageDays} />
      <MilestoneList timeline={timeline} />
    </Card>
  );
}

export function GestationOutput(): ReactNode {
  const { outcome } = useEvaluation(gestationalAgeDefinition);
  const timeline = findResult(outcome)?.output;
  return (
    <>
      <ResultDetails />
      {timeline && <TimelineCard timeline={timeline} />}
    </>
  );
}
