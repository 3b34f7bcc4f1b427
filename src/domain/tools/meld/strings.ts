import type { ToolGuide } from '@/domain/tool/definition';

import { MORTALITY } from './mortality';

export const VARIANT_LABELS = {
  original: 'MELD original',
  'meld-na': 'MELD-Na',
  'meld-3': 'MELD 3.0',
};

export const NOT_PRIORITY_TEXT =
  'O MELD estima a gravidade. Não informa a posição na lista de transplante.';

export const MELD_GUIDE: ToolGuide = {
  interpretation: `As taxas de óbito só valem para o MELD original; nas outras versões, as faixas servem apenas de orientação. Coorte: ${MORTALITY.cohort}.`,
  whenToUse: [
    'Para estimar a gravidade da doença hepática crônica, a partir dos 12\u00A0anos.',
    'O MELD-Na acrescenta a hiponatremia. O MELD 3.0 acrescenta também a albumina e o sexo.',
  ],
  limitations: [
    'A prioridade na lista de transplante segue o regulamento vigente, que define a versão usada e as situações especiais.',
    'Não se aplica a menores de 12\u00A0anos, avaliados pelo PELD.',
    'Anticoagulantes elevam o INR e o escore sem piora do fígado. Pouca massa muscular reduz a creatinina e o escore.',
    'O MELD-Na é o da OPTN, de 2016. A fórmula de 2008, de mesmo nome, dá outros resultados.',
  ],
  references: [
    'Kamath PS et al. Hepatology 2001;33:464-70.',
    'Wiesner R et al. Gastroenterology 2003;124:91-6.',
    'Organ Procurement and Transplantation Network (OPTN). Política de alocação de fígado, 2016.',
    'Kim WR et al. Gastroenterology 2021;161:1887-95.',
  ],
};
