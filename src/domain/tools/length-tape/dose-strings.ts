import type { DoseId } from '@/domain/resuscitation/dose-rules';

/** The doses that have a row of their own. The first two shocks share one. */
export type RowDoseId = Exclude<DoseId, 'defibrillationFirst' | 'defibrillationSecond'>;

export interface DoseStrings {
  /** The drug and its route. */
  label: string;
  note?: string;
  /** What makes the displayed volume wrong if it is overlooked. */
  caution?: string;
}

export const DOSE_STRINGS: Record<RowDoseId, DoseStrings> = {
  adrenalineArrest: {
    label: 'Adrenalina IV/IO',
    note: 'Parada ou bradicardia: a cada 3 a 5\u00A0min.',
    caution: 'Diluir antes: 1\u00A0mL da ampola de 1\u00A0mg/mL +\u00A09\u00A0mL de SF 0,9%.',
  },
  adrenalineEndotracheal: {
    label: 'Adrenalina endotraqueal',
    note: 'Prefira a via IV/IO.',
    caution: 'Dez vezes a dose IV/IO: nunca injete na veia.',
  },
  adrenalineAnaphylaxis: {
    label: 'Adrenalina IM',
    caution: 'Sem diluir: direto da ampola de 1\u00A0mg/mL, só por via intramuscular.',
  },
  amiodaroneArrestFirst: {
    label: 'Amiodarona IV/IO',
    note: 'FV/TV sem pulso: em bolus, após o 3º choque.',
  },
  amiodaroneArrestRepeat: {
    label: 'Amiodarona IV/IO, repetição',
    note: 'Até 3 doses ao todo (15\u00A0mg/kg).',
  },
  amiodaronePerfusing: {
    label: 'Amiodarona IV/IO, infusão',
    note: 'TSV ou TV com pulso: em 20 a 60\u00A0min, com orientação de especialista.',
  },
  lidocaine: {
    label: 'Lidocaína 2% IV/IO',
    note: 'Sem vasoconstritor. Alternativa à amiodarona.',
  },
  atropine: {
    label: 'Atropina IV/IO',
    note: 'Causa vagal ou bloqueio AV. Pode ser repetida uma vez.',
    caution: 'Confira a ampola: com a de 0,5\u00A0mg/mL, use metade do volume.',
  },
  adenosineFirst: {
    label: 'Adenosina IV/IO, 1ª dose',
    note: 'TSV: bolus rápido, seguido de SF 0,9%.',
  },
  adenosineSecond: {
    label: 'Adenosina IV/IO, 2ª dose',
    note: 'TSV: bolus rápido, seguido de SF 0,9%.',
  },
  glucoseNeonate: { label: 'Glicose 10% IV/IO, neonatal', note: 'No recém-nascido.' },
  glucose: { label: 'Glicose 10% IV/IO', note: 'Após o período neonatal.' },
  calciumGluconate: {
    label: 'Gluconato de cálcio 10% IV/IO',
    note: 'Lento. Não é rotina na PCR.',
  },
  calciumChloride: {
    label: 'Cloreto de cálcio 10% IV/IO',
    note: 'Alternativa ao gluconato. Lento, de preferência em veia central. Não é rotina na PCR.',
  },
  sodiumBicarbonate: {
    label: 'Bicarbonato de sódio 8,4% IV/IO',
    note: 'Lento. Não é rotina na PCR. Abaixo de 5\u00A0kg, dilua para 4,2%, o que dobra o volume.',
  },
  magnesiumSulfate: {
    label: 'Sulfato de magnésio 10% IV/IO',
    note: 'Com pulso: em 10 a 20\u00A0min. Sem pulso: em bolus.',
    caution: 'Confira a ampola: a de 50% precisa ser diluída para 10%.',
  },
  naloxone: {
    label: 'Naloxona IV/IO',
    note: 'Reversão completa. Acima de 20\u00A0kg ou a partir de 5\u00A0anos: 2\u00A0mg.',
  },
  midazolamIntravenous: {
    label: 'Midazolam IV/IO',
    note: 'Lento. Vigie a respiração.',
    caution: 'Confira a ampola: a de 5\u00A0mg/mL precisa ser diluída para 1\u00A0mg/mL.',
  },
  midazolamIntramuscular: {
    label: 'Midazolam IM/intranasal',
    note: 'Use a ampola de 5\u00A0mg/mL. Vigie a respiração.',
  },
  diazepam: {
    label: 'Diazepam IV/IO',
    note: 'Alternativa ao midazolam. Lento. Vigie a respiração.',
  },
  fluidBolus: {
    label: 'Expansão IV/IO',
    note: 'SF 0,9% ou Ringer lactato; reavalie a cada bolus. Choque cardiogênico: 5 a 10\u00A0mL/kg.',
  },
  defibrillationSubsequent: {
    label: 'Do 3º choque em diante',
    note: 'Não passe da carga de adulto do aparelho.',
  },
  cardioversionFirst: {
    label: 'Cardioversão, 1ª carga',
    note: 'Sincronizada, se houver instabilidade.',
  },
  cardioversionSecond: { label: 'Cardioversão, 2ª carga', note: 'Sincronizada.' },
};
