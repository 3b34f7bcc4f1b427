import type { ToolGuide } from '@/domain/tool/definition';

export const HEART_GUIDE: ToolGuide = {
  interpretation: 'Evento cardíaco maior é infarto, revascularização coronariana ou óbito.',
  whenToUse: [
    'Em adultos com dor torácica na emergência e suspeita de síndrome coronariana aguda, após o primeiro ECG e a primeira troponina.',
  ],
  limitations: [
    'Não se aplica a infarto com supra de ST, a pacientes instáveis nem a síndrome coronariana já diagnosticada.',
    'Troponina elevada ou ECG isquêmico pede investigação, mesmo com total baixo.',
  ],
  references: [
    'Six AJ et al. Neth Heart J 2008;16:191-6.',
    'Backus BE et al. Int J Cardiol 2013;168:2153-8.',
  ],
};
