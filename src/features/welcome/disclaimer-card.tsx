import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/card';
import { CardHeading } from '@/ui/card-heading';
import { Text } from '@/ui/text';

export function DisclaimerCard(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Card className="gap-2 p-4">
      <CardHeading icon={Stethoscope} title={t('disclaimer.title')} />
      <Text color="muted">{t('disclaimer.text')}</Text>
    </Card>
  );
}
