import Syringe from 'lucide-react-native/icons/syringe';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listDoseRows } from '@/domain/cpr/doses';
import { readWeight, WEIGHT_RANGE_TEXT } from '@/domain/cpr/weight';
import { formatTrimmed } from '@/domain/numbers/format-number';
import { Card } from '@/ui/card';
import { DetailCard } from '@/ui/detail-card';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { FieldMessage } from '@/ui/keypad/field-message';
import { type KeypadInputHandle, KeypadTextInput } from '@/ui/keypad/keypad-text-input';
import { NumericKeypad } from '@/ui/keypad/numeric-keypad';
import { UnitLabel } from '@/ui/keypad/unit-label';
import { RowLabel } from '@/ui/row-label';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { useAnnouncement } from '@/ui/use-announcement';

import { DilutionBanner, GroupControl } from './patient-controls';
import { useCodeSession, usePatient } from './session-context';

function DoseList(): ReactNode {
  const { t } = useTranslation('cpr');
  const patient = usePatient();
  if (patient.group === null) {
    return (
      <EmptyState
        icon={Syringe}
        title={t('patient.unknownTitle')}
        message={t('patient.unknownMessage')}
        action={{ label: t('patient.skip'), onPress: goBack }}
      />
    );
  }
  const rows = listDoseRows(patient);
  return (
    <>
      {patient.weightKg !== null && <DilutionBanner weightKg={patient.weightKg} />}
      <DetailCard
        group={{ title: t('patient.doses'), rows, footnote: t('patient.dosesFootnote') }}
      />
    </>
  );
}

function PatientForm(): ReactNode {
  const { t } = useTranslation('cpr');
  const session = useCodeSession();
  const { group, weightKg } = usePatient();
  const inputRef = useRef<KeypadInputHandle>(null);
  const [weightText, setWeightText] = useState(weightKg === null ? '' : formatTrimmed(weightKg));
  const [isEditing, setIsEditing] = useState(group === 'child' && weightKg === null);
  const reading = readWeight(weightText);
  const error = isEditing && reading.isUnfinished ? undefined : reading.error;
  useAnnouncement(error ?? reading.caution);

  function changeWeight(text: string): void {
    setWeightText(text);
    session.changePatient({ group, weightKg: readWeight(text).value ?? null });
  }

  function hideKeypad(): void {
    inputRef.current?.blur();
    setIsEditing(false);
  }

  function submitWeight(): void {
    hideKeypad();
    if (!reading.error) goBack();
  }

  const keypad = isEditing && (
    <NumericKeypad
      allowsDecimals
      allowsNegative={false}
      hasNextField={false}
      onPressKey={(key) => inputRef.current?.pressKey(key)}
      onSubmit={submitWeight}
      onHide={hideKeypad}
    />
  );
  return (
    <Screen footer={keypad}>
      <ScreenHeader title={t('patient.title')} />
      <ScreenScrollView>
        <GroupControl />
        {group === 'child' && (
          <Card className="gap-1.5 px-3.5 py-2">
            <View className="flex-row items-center gap-2">
              <RowLabel label={t('patient.weight')} caption={WEIGHT_RANGE_TEXT} />
              <View className="w-1/2">
                <KeypadTextInput
                  ref={inputRef}
                  label={t('patient.weight')}
                  text={weightText}
                  isActive={isEditing}
                  hasError={error !== undefined}
                  onChangeText={changeWeight}
                  onFocus={() => setIsEditing(true)}
                  onSubmit={submitWeight}
                >
                  <UnitLabel>kg</UnitLabel>
                </KeypadTextInput>
              </View>
            </View>
            {error ? <FieldMessage kind="error" text={error} /> : null}
            {reading.caution ? <FieldMessage kind="caution" text={reading.caution} /> : null}
          </Card>
        )}
        <DoseList />
      </ScreenScrollView>
    </Screen>
  );
}

/** Edits the patient, before or during a code. A change of group discards the typed weight. */
export function PatientScreen(): ReactNode {
  return <PatientForm key={usePatient().group} />;
}
