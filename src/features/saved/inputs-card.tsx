import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ITEM_SEPARATOR, type ReportLine } from '@/domain/tool/report';
import { DetailCard } from '@/ui/detail-card';
import { Text } from '@/ui/text';

/** One value follows its label, or wraps under it. Several values form a list under it. */
function InputValue({ text }: { text: string }): ReactNode {
  const items = text.split(ITEM_SEPARATOR);
  if (items.length === 1) {
    return (
      <Text font="strong" className="shrink">
        {text}
      </Text>
    );
  }
  return items.map((item, index) => (
    <View key={index} className="mt-1 w-full flex-row gap-2.5">
      <View className="mt-2 h-[5px] w-[5px] rounded-full bg-primary" />
      <Text className="flex-1">{item}</Text>
    </View>
  ));
}

export function InputsCard({ lines }: { lines: readonly ReportLine[] }): ReactNode {
  const { t } = useTranslation('saved');
  return (
    <DetailCard group={{ title: t('detail.inputs'), rows: [] }}>
      {lines.map(({ label, text }, index) => (
        <View
          key={index}
          accessible
          className={`flex-row flex-wrap justify-between gap-x-4 px-4 py-3 ${index === 0 ? '' : 'border-t border-border'}`}
        >
          <Text color="muted" className="shrink">
            {label}
          </Text>
          <InputValue text={text} />
        </View>
      ))}
    </DetailCard>
  );
}
