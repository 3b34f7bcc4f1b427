import Gauge from 'lucide-react-native/icons/gauge';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Band } from '@/domain/tool/bands';
import { findResult } from '@/domain/tool/result';
import { Card } from '@/ui/card';
import { CardHeading } from '@/ui/card-heading';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { useEvaluation, useToolSession } from './session-context';

const BandRow = memo(function BandRow({
  label,
  severity,
  rangeText,
  description,
  isCurrent,
}: Band & { isCurrent: boolean }) {
  const { t } = useTranslation('tool');
  const colors = useColors();
  const currentColor = severity === 'neutral' ? 'text' : (`${severity}Text` as const);
  const detailColor = isCurrent ? currentColor : 'muted';
  return (
    <View
      accessible
      className="flex-row gap-2.5 rounded-tile px-2.5 py-2"
      style={isCurrent ? { backgroundColor: colors[`${severity}Fill`] } : undefined}
    >
      <View
        className="mt-1.5 h-2.5 w-2.5 rounded-full"
        style={{ backgroundColor: colors[severity] }}
      />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-3">
          <Text
            font={isCurrent ? 'strong' : 'regular'}
            color={isCurrent ? currentColor : 'text'}
            className="flex-1"
          >
            {isCurrent ? t('guide.currentBand', { label }) : label}
          </Text>
          <Text size="caption" font="mono" color={detailColor} className="max-w-[50%] text-right">
            {rangeText}
          </Text>
        </View>
        {description ? (
          <Text size="caption" color={detailColor}>
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
});

export function InterpretationCard(): ReactNode {
  const { t } = useTranslation('tool');
  const { definition } = useToolSession();
  const { outcome, preview } = useEvaluation(definition);
  const classification = findResult(outcome)?.classification;
  const bands = classification?.bands ?? preview.bands ?? definition.bands;
  const { interpretation } = definition.guide;
  if (bands.length === 0 && !interpretation) return null;

  return (
    <Card className="gap-2.5 p-4">
      <CardHeading icon={Gauge} title={t('guide.interpretation')} />
      {bands.length > 0 && (
        <View className="-mx-1">
          {bands.map((band, index) => (
            <BandRow key={index} {...band} isCurrent={band === classification?.band} />
          ))}
        </View>
      )}
      {interpretation ? (
        <Text size="caption" color="muted">
          {interpretation}
        </Text>
      ) : null}
    </Card>
  );
}
