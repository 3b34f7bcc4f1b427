import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletCard } from '@/ui/bullet-card';

import { useToolSession } from './session-context';

export function GuideCards(): ReactNode {
  const { t } = useTranslation('tool');
  const { whenToUse, limitations, references } = useToolSession().definition.guide;
  return (
    <>
      <BulletCard icon={Stethoscope} title={t('guide.whenToUse')} items={whenToUse} />
      <BulletCard icon={ShieldAlert} title={t('guide.limitations')} items={limitations} />
      <BulletCard icon={BookOpen} title={t('guide.references')} items={references} isSmall />
    </>
  );
}
