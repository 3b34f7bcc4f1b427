import type { ToolGuide } from '@/domain/tool/definition';

export const WOOD_DOWNES_GUIDE: ToolGuide = {
  whenToUse: [
    'Forma original: na crise de asma da criança, para reconhecer a insuficiência respiratória iminente.',
    'Modificação de Ferrés: na bronquiolite, para graduar a gravidade e acompanhar a evolução.',
  ],
  limitations: [
    'O tórax silencioso não tem sibilos, o que baixa o total. Tórax silencioso, cianose ou coma indicam gravidade em qualquer faixa.',
    'Os limites de frequência não variam com a idade. Febre e broncodilatadores podem elevar a pontuação.',
    'Não é o escore de Downes do recém-nascido.',
  ],
  references: [
    'Wood DW et al. Am J Dis Child 1972;123:227-8.',
    'Modificação de Ferrés, citada em: Crimer. Evidencia 2017;20(1).',
  ],
};
