import type { ToolGuide } from '@/domain/tool/definition';

export const CHA2DS2_VASC_GUIDE: ToolGuide = {
  interpretation:
    'No CHA₂DS₂-VA, as mesmas faixas são 0, 1 e ≥\u00A02 para ambos os sexos. A faixa resume as diretrizes e não é uma prescrição: pese o risco de sangramento e a preferência do paciente.',
  whenToUse: [
    'Para estimar o risco de AVC na fibrilação ou no flutter atrial e orientar a decisão de anticoagular.',
    'A diretriz europeia de 2024 e a brasileira de 2025 usam o CHA₂DS₂-VA, mostrado junto do total.',
  ],
  limitations: [
    'Não se aplica a prótese valvar mecânica nem a estenose mitral moderada ou grave, em que a anticoagulação independe do escore.',
    'O sexo feminino, sozinho, não indica anticoagulação.',
    'As taxas de AVC variam entre populações. A taxa de 8 pontos é menor que a de 7 na própria coorte.',
  ],
  references: [
    'Lip GYH et al. Chest 2010;137:263-72.',
    'Friberg L et al. Eur Heart J 2012;33:1500-10.',
    'Diretriz de fibrilação atrial da ESC: Eur Heart J 2024;45:3314-414.',
  ],
};
