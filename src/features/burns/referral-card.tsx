import Ambulance from 'lucide-react-native/icons/ambulance';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listReferralCriteria, type ReferralCriterion } from '@/domain/tools/burns/referral';
import type { Burn } from '@/domain/tools/burns/severity';
import { Card } from '@/ui/card';
import { CardHeading } from '@/ui/card-heading';
import { SeverityChip } from '@/ui/severity-chip';
import { Text } from '@/ui/text';

const BULLET_CLASSES = { met: 'bg-critical', possible: 'bg-warning', unconfirmed: 'bg-border' };

const CriterionRow = memo(function CriterionRow({ label, status }: ReferralCriterion) {
  const { t } = useTranslation('burns');
  return (
    <View accessible className="flex-row items-center gap-2">
      <View className={`ml-1.5 mr-2 h-2.5 w-2.5 rounded-full ${BULLET_CLASSES[status]}`} />
      <Text
        font={status === 'met' ? 'strong' : 'regular'}
        color={status === 'unconfirmed' ? 'muted' : 'text'}
        className="flex-1"
      >
        {label}
      </Text>
      {status !== 'unconfirmed' && (
        <SeverityChip
          label={t(`referral.${status}`)}
          severity={status === 'met' ? 'critical' : 'warning'}
          isSmall
        />
      )}
    </View>
  );
});

export function ReferralCard({ burn }: { burn: Burn | undefined }): ReactNode {
  const { t } = useTranslation('burns');
  return (
    <Card className="gap-2.5 p-4">
      <CardHeading icon={Ambulance} title={t('referral.title')} />
      {listReferralCriteria(burn).map((criterion) => (
        <CriterionRow key={criterion.label} {...criterion} />
      ))}
      <Text size="caption" color="muted">
        {t('referral.footnote')}
      </Text>
    </Card>
  );
}
