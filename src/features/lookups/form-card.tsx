import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormGroup, StrengthVariant } from '@/domain/lookups/drug-detail';
import type { Product } from '@/domain/lookups/drug-rows';
import { NO_BREAK_SPACE } from '@/domain/numbers/format-number';
import { CardList } from '@/ui/card';
import { Text } from '@/ui/text';

const MAX_NAMED_BRAND_COUNT = 2;

function bindUnits(text: string): string {
  return text.replace(/(\d) (?![+(])/g, `$1${NO_BREAK_SPACE}`);
}

interface FormCardProps {
  group: FormGroup;
  /** Leaves out the products, since each row would repeat the selected brand. */
  isBrandSelected: boolean;
}

/** The strengths of one dose form. */
export function FormCard({ group, isBrandSelected }: FormCardProps): ReactNode {
  const { t } = useTranslation('lookups');

  function describeProducts(products: readonly Product[]): string[] {
    const brandNames = products.filter(({ isBrand }) => isBrand).map(({ name }) => name);
    const names = brandNames.slice(0, MAX_NAMED_BRAND_COUNT).join(', ');
    const count = brandNames.length - MAX_NAMED_BRAND_COUNT;
    const brandText = count > 0 ? t('drug.otherBrands', { names, count }) : names;
    return brandNames.length < products.length ? [t('drug.unbranded'), brandText] : [brandText];
  }

  function describeVariant({ route, volumes, products }: StrengthVariant): string {
    const productTexts = isBrandSelected ? [] : describeProducts(products);
    return [route, bindUnits(volumes.join('; ')), ...productTexts].filter(Boolean).join(' · ');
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
