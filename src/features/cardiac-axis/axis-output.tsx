import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findResult } from '@/domain/tool/result';
import { cardiacAxisDefinition } from '@/domain/tools/cardiac-axis/definition';
import { useEvaluation } from '@/features/tool/session-context';
import { Card } from '@/ui/card';
import { CardHeading } from '@/ui/card-heading';
import { Text } from '@/ui/text';

import { HexaxialDiagram } from './hexaxial-diagram';

export function AxisOutput(): ReactNode {
  const { t } = useTranslation('formulas');
  const { outcome } = useEvaluation(cardiacAxisDefinition);
  const result = findResult(outcome);
  return (
    <Card className="gap-2.5 p-4">
      <CardHeading icon={Compass} title={t('axis.title')} />
      <HexaxialDiagram range={result?.output} severity={result?.classification?.band.severity} />
      <Text size="caption" color="muted">
        {t('axis.caption')}
      </Text>
    </Card>
  );
}
