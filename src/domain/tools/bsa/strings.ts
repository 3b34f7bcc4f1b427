import type { ToolGuide } from '@/domain/tool/definition';

export const BSA_GUIDE: ToolGuide = {
  interpretation:
    'A superfície corporal não tem faixa de normalidade. O valor de 1,73\u00A0m² é apenas o padrão ao qual se indexa a filtração glomerular.',
  whenToUse: [
    'Para doses e volumes prescritos por m², em adultos e crianças.',
    'Para indexar medidas como o débito cardíaco e a filtração glomerular.',
  ],
  limitations: [
    'É menos exata em recém-nascidos, na obesidade grave e após amputações.',
    'Outras fórmulas, como a de Du Bois, dão valores um pouco diferentes. Use a que o protocolo indicar.',
  ],
  references: ['Mosteller RD. N Engl J Med 1987;317:1098.'],
};
