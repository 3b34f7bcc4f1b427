import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PATIENT_GROUPS } from '@/domain/cpr/code-log';
import { describeChildAdrenaline } from '@/domain/cpr/doses';
import { formatQuantity } from '@/domain/numbers/format-number';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { useCodeSession, usePatient } from './session-context';

export function openPatientScreen(): void {
  router.navigate('/cpr/patient');
}

export function GroupControl(): ReactNode {
  const { t } = useTranslation('cpr');
  const session = useCodeSession();
  const patient = usePatient();
  return (
    <SegmentedControl
      label={t('patient.label')}
      segments={PATIENT_GROUPS.map((value) => ({ value, label: t(`patient.${value}`) }))}
      selectedValue={patient.group ?? undefined}
      onSelect={(group) => {
        if (group !== patient.group) session.changePatient({ group, weightKg: null });
      }}
    />
  );
}

/** Chooses adult or child. For a child, the weight's button takes the place of hint. */
export function PatientRow({ hint }: { hint: string }): ReactNode {
  const { t } = useTranslation('cpr');
  const { group, weightKg } = usePatient();
  return (
    <Card className="flex-row items-center gap-2 p-2">
      <View className="flex-1">
        {group === 'child' ? (
          <Button
            label={weightKg === null ? t('patient.addWeight') : formatQuantity(weightKg, 'kg', 3)}
            icon={Weight}
            variant="soft"
            isSmall
            onPress={openPatientScreen}
          />
        ) : (
          <Text size="caption" color="muted" className="pl-1.5">
            {hint}
          </Text>
        )}
      </View>
      <GroupControl />
    </Card>
  );
}

/** The undiluted ampoule in the same volume is a tenfold overdose. */
export function DilutionBanner({ weightKg }: { weightKg: number }): ReactNode {
  const { t } = useTranslation('cpr');
  return (
    <Banner
      severity="neutral"
      title={t('patient.dilution')}
      text={describeChildAdrenaline(weightKg)}
    />
  );
}
