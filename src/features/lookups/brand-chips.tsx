import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '@/domain/lookups/drug-rows';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';

const COLLAPSED_BRAND_COUNT = 6;

interface BrandChipsProps {
  brands: readonly Product[];
  selectedBrand: Product | undefined;
  onSelect: (brand: Product | undefined) => void;
}

export function BrandChips({ brands, selectedBrand, onSelect }: BrandChipsProps): ReactNode {
  const { t } = useTranslation('lookups');
  const [listedBrands, setListedBrands] = useState<readonly Product[]>(() =>
    brands.filter((brand, index) => index < COLLAPSED_BRAND_COUNT || brand === selectedBrand),
  );
  if (brands.length === 0) return <Text color="muted">{t('drug.noBrands')}</Text>;

  const hiddenCount = brands.length - listedBrands.length;
  return (
    <View role="radiogroup" aria-label={t('drug.brands')} className="flex-row flex-wrap gap-2">
      <Chip
        role="radio"
        label={t('drug.allBrands')}
        isSelected={!selectedBrand}
        onPress={() => onSelect(undefined)}
      />
      {listedBrands.map((brand) => (
        <View key={brand.name} className="max-w-full">
          <Chip
            role="radio"
            label={brand.name}
            isSelected={brand === selectedBrand}
            onPress={() => onSelect(brand)}
          />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          isSmall
          variant="soft"
          label={t('drug.moreBrands', { count: hiddenCount })}
          onPress={() => setListedBrands(brands)}
        />
      )}
    </View>
  );
}
