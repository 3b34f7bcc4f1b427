import type { ToolGuide } from '@/domain/tool/definition';

export const SYSTEM_LABELS = {
  respiratory: 'Respiratório',
  cardiovascular: 'Cardiovascular',
  coagulation: 'Coagulação',
  neurologic: 'Neurológico',
};

export const SYSTEM_ABBREVIATIONS = {
  respiratory: 'Resp',
  cardiovascular: 'Cardio',
  coagulation: 'Coag',
  neurologic: 'Neuro',
};

/** As written inside a sentence. */
export const VARIABLE_LABELS = {
  oxygenation: 'oxigenação',
  vasoactiveDrugs: 'drogas vasoativas',
  lactate: 'lactato',
  meanArterialPressure: 'PAM',
  platelets: 'plaquetas',
  inr: 'INR',
  dDimer: 'D-dímero',
  fibrinogen: 'fibrinogênio',
  glasgow: 'Glasgow',
  pupils: 'pupilas',
};

export const SUPPORT_LABELS = {
  none: 'Ar ambiente',
  'non-invasive': 'Oxigênio ou ventilação não invasiva',
  invasive: 'Ventilação invasiva',
};

export const PHOENIX_STRINGS = {
  subscoresTitle: 'Subescores',
  partialScore: 'Dados parciais',
  partial: 'Parcial',
  unmeasured: 'Não medido',
  invertedPressures: 'A diastólica deve ser menor que a sistólica.',
  needsMeasurement: 'Informe ao menos uma medida',
  needsRatio:
    'Com suporte respiratório, a oxigenação só pontua com a FiO₂ acompanhada da PaO₂ ou de uma SpO₂ de até 97%.',
  needsBothPressures: 'A pressão só pontua com a sistólica e a diastólica, ou com a PAM medida.',
  shockNotExcluded: 'Faltam dados cardiovasculares: o choque séptico não está excluído.',
  describeMissing: (names: string): string => `Sem medida: ${names}`,
  unmeasuredScoresZero: 'O que não foi medido vale 0, e o total real pode ser maior.',
};

export const PHOENIX_GUIDE: ToolGuide = {
  interpretation:
    'Sepse é infecção suspeita com 2 pontos ou mais. Choque séptico é sepse com ao menos 1 ponto cardiovascular. A mortalidade é a das coortes em que o escore foi desenvolvido (2024).',
  whenToUse: [
    'Para definir sepse e choque séptico em menores de 18 anos com infecção suspeita ou confirmada.',
    'Informe o que foi medido: o escore não exige todos os exames.',
  ],
  limitations: [
    'Não é triagem precoce: identifica a disfunção orgânica já instalada. Um total baixo não justifica adiar o tratamento.',
    'Não se aplica à internação do nascimento nem à idade pós-concepcional abaixo de 37 semanas.',
    'Uma variável não medida vale 0, o que pode subestimar a gravidade.',
    'Não avalia as disfunções renal e hepática. A sedação reduz o Glasgow.',
  ],
  references: [
    'Schlapbach LJ et al. JAMA 2024;331:665-74.',
    'Sanchez-Pinto LN et al. JAMA 2024. doi:10.1001/jama.2024.0196.',
  ],
};
