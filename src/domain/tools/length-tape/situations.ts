import type { TapeItemId } from './rows';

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

interface TapeGroup {
  situation: Situation;
  /** The indication of the rows. */
  title: string;
  itemIds: readonly TapeItemId[];
}

/** Every dose and device, the most urgent first. */
export const TAPE_GROUPS: readonly TapeGroup[] = [
  {
    situation: 'arrest',
    title: 'Parada',
    itemIds: ['adrenalineArrest', 'amiodaroneArrestFirst', 'firstShocks', 'fluidBolus', 'tube'],
  },
  {
    situation: 'arrest',
    title: 'FV/TV sem pulso refratária',
    itemIds: ['defibrillationSubsequent', 'amiodaroneArrestRepeat', 'lidocaine'],
  },
  { situation: 'arrest', title: 'Parada sem acesso IV/IO', itemIds: ['adrenalineEndotracheal'] },
  { situation: 'airway', title: 'Via aérea', itemIds: ['airwayDevices'] },
  {
    situation: 'arrhythmia',
    title: 'Bradicardia com má perfusão',
    itemIds: ['adrenalineArrest', 'atropine'],
  },
  {
    situation: 'arrhythmia',
    title: 'Taquiarritmia com pulso',
    itemIds: [
      'adenosineFirst',
      'adenosineSecond',
      'cardioversionFirst',
      'cardioversionSecond',
      'amiodaronePerfusing',
    ],
  },
  { situation: 'arrhythmia', title: 'Torsades de pointes', itemIds: ['magnesiumSulfate'] },
  {
    situation: 'seizure',
    title: 'Convulsão com acesso IV/IO',
    itemIds: ['midazolamIntravenous', 'diazepam'],
  },
  {
    situation: 'seizure',
    title: 'Convulsão sem acesso IV/IO',
    itemIds: ['midazolamIntramuscular'],
  },
  { situation: 'anaphylaxis', title: 'Anafilaxia', itemIds: ['adrenalineAnaphylaxis'] },
  { situation: 'metabolic', title: 'Hipoglicemia', itemIds: ['glucoseNeonate', 'glucose'] },
  {
    situation: 'metabolic',
    title: 'Hipocalcemia ou hipercalemia',
    itemIds: ['calciumGluconate', 'calciumChloride'],
  },
  {
    situation: 'metabolic',
    title: 'Acidose metabólica grave ou hipercalemia',
    itemIds: ['sodiumBicarbonate'],
  },
  { situation: 'poisoning', title: 'Intoxicação por opioide', itemIds: ['naloxone'] },
  {
    situation: 'poisoning',
    title: 'Intoxicação por bloqueador de canal de cálcio',
    itemIds: ['calciumGluconate', 'calciumChloride'],
  },
];
