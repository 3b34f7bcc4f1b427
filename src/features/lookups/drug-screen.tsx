import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findLabelledProduct, groupPresentations } from '@/domain/lookups/drug-detail';
import { type Drug, findDrug } from '@/domain/lookups/drug-rows';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { Banner } from '@/ui/banner';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';

import { BrandChips } from './brand-chips';
import { DetailHero } from './detail-hero';
import { FormCard } from './form-card';
import { LabelBar } from './label-bar';
import { SourceCredit } from './source-credit';

function DrugScreen({
  drug,
  initialBrandName,
}: {
  drug: Drug;
  initialBrandName?: string;
}): ReactNode {
  const { t } = useTranslation('lookups');
  const brands = drug.products.filter(({ isBrand }) => isBrand);
  const [brand, setBrand] = useState(() => brands.find(({ name }) => name === initialBrandName));
  const ingredientCount = drug.ingredients.length;
  return (
    <Screen footer={<LabelBar drugId={drug.id} product={findLabelledProduct(drug, brand)} />}>
      <ScreenHeader title={t('drug.title')} />
      <ScreenScrollView>
        <DetailHero
          label={
            ingredientCount > 1
              ? t('drug.combination', { count: ingredientCount })
              : t('drug.ingredient')
          }
          title={drug.name}
          caption={drug.drugClass}
        />
        <SectionLabel className="mt-2">{t('drug.brands')}</SectionLabel>
        <BrandChips brands={brands} selectedBrand={brand} onSelect={setBrand} />
        <SectionLabel className="mt-2">
          {brand ? t('drug.brandPresentations', { brand: brand.name }) : t('drug.presentations')}
        </SectionLabel>
        {ingredientCount > 1 && <Banner severity="warning" text={t('drug.strengthOrder')} />}
        {groupPresentations(drug, brand).map((group) => (
          <FormCard key={group.form} group={group} isBrandSelected={brand !== undefined} />
        ))}
        <SourceCredit lookupId="drugs" />
      </ScreenScrollView>
    </Screen>
  );
}

/** Serves /drug/<id>, and /drug/<id>?brand=<name>. */
export function DrugRoute(): ReactNode {
  const { id, brand } = useLocalSearchParams<{ id: string; brand?: string }>();
  const drug = useMemo(() => findDrug(id), [id]);
  return drug ? <DrugScreen key={id} drug={drug} initialBrandName={brand} /> : <NotFoundScreen />;
}
