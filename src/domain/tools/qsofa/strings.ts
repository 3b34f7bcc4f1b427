import type { ToolGuide } from '@/domain/tool/definition';

export const QSOFA_GUIDE: ToolGuide = {
  whenToUse: [
    'Em adultos com suspeita de infecção, fora da UTI, para reconhecer quem tem maior risco de evoluir mal.',
  ],
  limitations: [
    'Não diagnostica nem exclui sepse.',
    'É pouco sensível: a Surviving Sepsis Campaign de 2021 desaconselha usá-lo como única triagem.',
    'Não se aplica a crianças.',
  ],
  references: ['Seymour CW et al. JAMA 2016;315:762-74.'],
};
