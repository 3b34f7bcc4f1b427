import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormGroup, StrengthVariant } from '@/domain/lookups/drug-detail';
import { NO_BREAK_SPACE } from '@/domain/numbers/format-number';
import { CardList } from '@/ui/card';
import { Text } from '@/ui/text';

const MAX_NAMED_PRODUCT_COUNT = 3;

function bindUnits(text: string): string {
  return text.replace(/(\d) (?![+(])/g, `$1${NO_BREAK_SPACE}`);
}

interface FormCardProps {
  group: FormGroup;
  /** False while the page shows one brand, whose name each row would repeat. */
  namesProducts: boolean;
}

/** The strengths of one dose form. */
export function FormCard({ group, namesProducts }: FormCardProps): ReactNode {
  const { t } = useTranslation('lookups');

  function describeVariant({ route, volumes, products }: StrengthVariant): string {
    const names = products
      .slice(0, MAX_NAMED_PRODUCT_COUNT)
      .map(({ name, isBrand }) => (isBrand ? name : t('drug.unbranded')))
      .join(', ');
    const count = products.length - MAX_NAMED_PRODUCT_COUNT;
    const productText = count > 0 ? t('drug.otherProducts', { names, count }) : names;
    return [route, bindUnits(volumes.join('; ')), namesProducts && productText]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <CardList>
      <Text role="heading" size="row" font="strong" color="primary" className="px-4 py-3">
        {group.form || t('drug.unknownForm')}
      </Text>
      {group.strengths.map(({ strength, variants }) => (
        <View key={strength} accessible className="gap-0.5 px-4 py-2.5">
          {strength ? (
            <Text font="monoStrong">{bindUnits(strength)}</Text>
          ) : (
            <Text color="muted">{t('drug.unknownStrength')}</Text>
          )}
          {variants
            .map(describeVariant)
            .filter(Boolean)
            .map((description) => (
              <Text key={description} size="caption" color="muted">
                {description}
              </Text>
            ))}
        </View>
      ))}
    </CardList>
  );
}
