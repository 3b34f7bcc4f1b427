import type { ToolGuide } from '@/domain/tool/definition';

export const BMI_GUIDE: ToolGuide = {
  interpretation:
    'Em kg/m². Adultos seguem as faixas da OMS; a partir dos 60 anos, valem as do SISVAN, do Ministério da Saúde.',
  whenToUse: [
    'Para rastrear baixo peso, sobrepeso e obesidade e acompanhar o estado nutricional de adultos e idosos.',
  ],
  limitations: [
    'Não distingue gordura de músculo, edema ou ascite, nem mostra onde a gordura se acumula.',
    'Crianças e adolescentes são classificados pelo IMC para a idade, nas curvas de crescimento.',
    'Gestantes têm curvas próprias, por semana de gestação.',
  ],
  references: [
    'Organização Mundial da Saúde. Obesity: preventing and managing the global epidemic. Technical Report Series 894, 2000.',
    'Ministério da Saúde. Norma Técnica do SISVAN, 2011.',
    'Lipschitz DA. Prim Care 1994;21:55-67.',
  ],
};
