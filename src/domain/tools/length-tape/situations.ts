import type { RowDoseId } from './dose-strings';
import {
  buildAirwayRows,
  buildDoseRow,
  buildFirstShocksRow,
  buildTubeSummaryRow,
  type TapeRow,
} from './rows';
import type { Zone } from './zones';

/** Anaphylaxis is second, and so always on screen, because its adrenaline is not that of an arrest. */
export const SITUATIONS = [
  'arrest',
  'anaphylaxis',
  'airway',
  'seizure',
  'arrhythmia',
  'metabolic',
  'poisoning',
] as const;

export type Situation = (typeof SITUATIONS)[number];

export interface TapeGroup {
  situation: Situation;
  /** The indication of the rows. */
  title: string;
  rows: readonly TapeRow[];
}

/** Lists every dose for weightKg and the equipment of zone, the most urgent first. */
export function buildGroups(zone: Zone, weightKg: number): TapeGroup[] {
  const buildRows = (...doseIds: RowDoseId[]): TapeRow[] =>
    doseIds.map((doseId) => buildDoseRow(doseId, weightKg));
  return [
    {
      situation: 'arrest',
      title: 'Parada',
      rows: [
        ...buildRows('adrenalineArrest', 'amiodaroneArrestFirst'),
        buildFirstShocksRow(weightKg),
        ...buildRows('fluidBolus'),
        buildTubeSummaryRow(zone),
      ],
    },
    {
      situation: 'arrest',
      title: 'FV/TV sem pulso refratária',
      rows: buildRows('defibrillationSubsequent', 'amiodaroneArrestRepeat', 'lidocaine'),
    },
    {
      situation: 'arrest',
      title: 'Parada sem acesso IV/IO',
      rows: buildRows('adrenalineEndotracheal'),
    },
    { situation: 'airway', title: 'Via aérea', rows: buildAirwayRows(zone) },
    {
      situation: 'arrhythmia',
      title: 'Bradicardia com má perfusão',
      rows: buildRows('adrenalineArrest', 'atropine'),
    },
    {
      situation: 'arrhythmia',
      title: 'Taquiarritmia com pulso',
      rows: buildRows(
        'adenosineFirst',
        'adenosineSecond',
        'cardioversionFirst',
        'cardioversionSecond',
        'amiodaronePerfusing',
      ),
    },
    { situation: 'arrhythmia', title: 'Torsades de pointes', rows: buildRows('magnesiumSulfate') },
    {
      situation: 'seizure',
      title: 'Convulsão com acesso IV/IO',
      rows: buildRows('midazolamIntravenous', 'diazepam'),
    },
    {
      situation: 'seizure',
      title: 'Convulsão sem acesso IV/IO',
      rows: buildRows('midazolamIntramuscular'),
    },
    { situation: 'anaphylaxis', title: 'Anafilaxia', rows: buildRows('adrenalineAnaphylaxis') },
    {
      situation: 'metabolic',
      title: 'Hipoglicemia',
      rows: zone.color === 'grey' ? buildRows('glucoseNeonate', 'glucose') : buildRows('glucose'),
    },
    {
      situation: 'metabolic',
      title: 'Hipocalcemia ou hipercalemia',
      rows: buildRows('calciumGluconate', 'calciumChloride'),
    },
    {
      situation: 'metabolic',
      title: 'Acidose metabólica grave ou hipercalemia',
      rows: buildRows('sodiumBicarbonate'),
    },
    { situation: 'poisoning', title: 'Intoxicação por opioide', rows: buildRows('naloxone') },
    {
      situation: 'poisoning',
      title: 'Intoxicação por bloqueador de canal de cálcio',
      rows: buildRows('calciumGluconate', 'calciumChloride'),
    },
  ];
}
