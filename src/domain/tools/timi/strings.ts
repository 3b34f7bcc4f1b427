import type { ToolGuide } from '@/domain/tool/definition';

export const TIMI_GUIDE: ToolGuide = {
  interpretation:
    'Sem supra de ST, o risco é de óbito, infarto ou revascularização urgente em 14 dias. Com supra, é de óbito em 30 dias.',
  whenToUse: [
    'Sem supra de ST: na angina instável e no infarto sem supra, à admissão.',
    'Com supra de ST: no infarto com supra, à admissão.',
  ],
  limitations: [
    'Estima o prognóstico de uma síndrome coronariana já diagnosticada. Um total baixo não a exclui.',
    'As taxas vêm de ensaios dos anos 1990. A forma com supra foi derivada em candidatos à fibrinólise.',
  ],
  references: [
    'Antman EM et al. JAMA 2000;284:835-42.',
    'Morrow DA et al. Circulation 2000;102:2031-7.',
  ],
};
