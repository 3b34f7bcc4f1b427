import type { ToolGuide } from '@/domain/tool/definition';

export const HAS_BLED_GUIDE: ToolGuide = {
  interpretation:
    'Um total alto pede correção dos fatores modificáveis e seguimento mais próximo. Sozinho, não contraindica a anticoagulação.',
  whenToUse: [
    'Na fibrilação atrial, ao iniciar ou rever a anticoagulação, junto com o CHA₂DS₂-VASc.',
    'Para identificar o que pode ser corrigido: pressão, INR, medicamentos e álcool.',
  ],
  limitations: [
    'Foi derivado antes dos anticoagulantes orais diretos. INR lábil só se aplica a quem usa antagonista da vitamina K.',
    'A coorte teve poucos pacientes com totais altos, e não há estimativa acima de 5 pontos.',
  ],
  references: ['Pisters R et al. Chest 2010;138:1093-100.'],
};
