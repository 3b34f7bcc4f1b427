import type { DetailGroup, DetailRow } from '@/domain/tool/result';

export const FIRST_DAY_HOURS = 24;
/** Closer than this to the threshold, the guideline already considers phototherapy. */
export const NARROW_MARGIN_MG_DL = 2;

const MIN_AGE_HOURS = 12;
const LATE_DISCHARGE_HOURS = 72;

const REPEAT_SERUM = 'Nova bilirrubina sérica';
const REPEAT_EITHER = { label: 'Nova bilirrubina', caption: 'Sérica ou transcutânea' };

/** Figure 7 of the AAP 2022 guideline. */
function selectAdvice(marginMgDl: number, ageHours: number): DetailRow {
  if (marginMgDl < NARROW_MARGIN_MG_DL) {
    return ageHours < FIRST_DAY_HOURS
      ? {
          label: REPEAT_SERUM,
          valueText: '4 a 8',
          unit: 'horas',
          caption: 'Adie a alta e considere fototerapia.',
        }
      : {
          label: REPEAT_SERUM,
          valueText: '4 a 24',
          unit: 'horas',
          caption:
            'Adie a alta e considere fototerapia, ou dê alta com seguimento próximo ou, se elegível, fototerapia domiciliar.',
        };
  }
  if (marginMgDl < 3.5) return { ...REPEAT_EITHER, valueText: '4 a 24', unit: 'horas' };
  if (marginMgDl < 5.5) return { ...REPEAT_EITHER, valueText: '1 a 2', unit: 'dias' };
  if (ageHours >= LATE_DISCHARGE_HOURS)
    return { label: 'Retorno e nova bilirrubina', valueText: '', caption: 'A critério clínico' };
  // These rows depend on the age at discharge, which may be later than the sample.
  return {
    label: 'Retorno',
    valueText: marginMgDl < 7 ? 'até 2' : 'até 3',
    unit: 'dias',
    caption: 'Se a alta for antes de 72\u00A0h de vida. Nova bilirrubina a critério clínico.',
  };
}

/** For an untreated baby whose bilirubin is marginMgDl under the phototherapy threshold. */
export function buildFollowUp(marginMgDl: number, ageHours: number): DetailGroup | undefined {
  if (ageHours < MIN_AGE_HOURS) return undefined;
  return { title: 'Seguimento', rows: [selectAdvice(marginMgDl, ageHours)] };
}
