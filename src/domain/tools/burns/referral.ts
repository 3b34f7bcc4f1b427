import { type Burn, getAreaLimitPercent, roundPercent } from './severity';

export interface ReferralCriterion {
  label: string;
  /** `possible` means that the diagram suggests the criterion but cannot confirm it. */
  status: 'met' | 'possible' | 'unconfirmed';
}

/** Ministério da Saúde, 2012. Without a burn, every criterion is unconfirmed. */
export function listReferralCriteria(burn: Burn | undefined): ReferralCriterion[] {
  const hasRegion = (idPattern: RegExp): boolean =>
    burn?.area.parts.some(({ region }) => idPattern.test(region.id)) ?? false;
  const createCriterion = (label: string, isMet = false): ReferralCriterion => ({
    label,
    status: isMet ? 'met' : 'unconfirmed',
  });

  return [
    createCriterion(
      'SCQ acima de 20% no adulto ou de 10% na criança',
      burn && roundPercent(burn.area.tbsaPercent) > getAreaLimitPercent(burn.ageColumn),
    ),
    {
      label: 'SCQ acima de 10% após os 50 anos',
      status:
        burn?.ageColumn === 'adult' && roundPercent(burn.area.tbsaPercent) > 10
          ? 'possible'
          : 'unconfirmed',
    },
    createCriterion('3º grau de qualquer extensão', burn && burn.area.fullThicknessPercent > 0),
    createCriterion('Face ou olhos', hasRegion(/^front\.head$/)),
    createCriterion('Mãos ou pés', hasRegion(/(Hand|Foot)$/)),
    createCriterion('Períneo ou genitália', hasRegion(/genitalia$/)),
    createCriterion(
      'Queimadura elétrica ou química',
      burn?.mechanism === 'electrical' || burn?.mechanism === 'chemical',
    ),
    {
      label: 'Lesão circunferencial',
      status: burn && hasBothSidesBurned(burn) ? 'possible' : 'unconfirmed',
    },
    createCriterion('Grandes articulações'),
    createCriterion('Lesão por inalação'),
    createCriterion('Politrauma ou comorbidade grave'),
    createCriterion('Maus-tratos, tentativa de suicídio ou risco social'),
  ];
}

function hasBothSidesBurned({ area }: Burn): boolean {
  const regionIds = new Set(area.parts.map(({ region }) => region.id));
  return area.parts.some(({ region: { view, partId } }) => {
    const backPartId = partId === 'anteriorTrunk' ? 'posteriorTrunk' : partId;
    return view === 'front' && partId !== 'head' && regionIds.has(`back.${backPartId}`);
  });
}
