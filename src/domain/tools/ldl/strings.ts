import type { ToolGuide } from '@/domain/tool/definition';

export const METHOD_LABELS = {
  friedewald: 'Friedewald',
  martinHopkins: 'Martin/Hopkins',
  sampson: 'Sampson/NIH',
};

export const LDL_STRINGS = {
  ldl: 'LDL',
  nonHdl: 'Não-HDL',
  nonHdlTitle: 'Colesterol não-HDL',
  nonHdlCaption: 'Não depende dos triglicérides',
  extendedMartinHopkins: 'Martin/Hopkins estendida',
  inaccurateEstimate:
    'Com triglicérides tão altos, toda estimativa tem erro clinicamente relevante. Prefira o não-HDL ou a dosagem direta.',
  exceedsNonHdl:
    'A estimativa alcança o próprio não-HDL, o que não é possível. Prefira outro método ou a dosagem direta.',
  describeSwitch: (method: string): string => `Usar ${method}`,
  describeInvalidMethod: (method: string, limit: string): string =>
    `${method} é inválida com triglicérides de ${limit} ou mais.`,
  describeNoValidMethod: (limit: string): string =>
    `Nenhum método vale com TG\u00A0>\u00A0${limit}. Use o não-HDL ou a dosagem direta.`,
  describeNonPositive: (method: string): string =>
    `${method} não dá um LDL positivo com estes valores. Prefira a dosagem direta.`,
  describeBandDisagreement: (friedewaldBand: string, martinHopkinsBand: string): string =>
    `Os métodos divergem quanto à faixa: “${friedewaldBand}” por Friedewald e “${martinHopkinsBand}” por Martin/Hopkins.`,
  describeTargetDisagreement: (meetingMethod: string, exceedingMethod: string): string =>
    `Os métodos divergem quanto à meta: atingida por ${meetingMethod}, mas não por ${exceedingMethod}.`,
};

export const LDL_GUIDE: ToolGuide = {
  interpretation:
    'As faixas do NCEP ATP III descrevem adultos e não são metas de tratamento. A meta depende do risco cardiovascular.',
  whenToUse: [
    'Para estimar o LDL de adultos a partir do perfil lipídico, sem dosagem direta.',
    'Para comparar o LDL e o não-HDL com a meta da categoria de risco.',
    'A diretriz da SBC de 2025 recomenda Martin/Hopkins para todos, e o não-HDL com triglicérides acima de 800\u00A0mg/dL.',
  ],
  limitations: [
    'Com triglicérides de 400\u00A0mg/dL ou mais, toda estimativa perde exatidão. Prefira o não-HDL ou a dosagem direta.',
    'Friedewald pressupõe jejum e subestima o LDL abaixo de 70\u00A0mg/dL ou com triglicérides altos.',
    'Nenhuma equação é confiável na disbetalipoproteinemia (tipo III).',
    'Em mmol/L, os valores são convertidos para mg/dL antes do cálculo. A forma TG/2,2 de Friedewald dá um resultado um pouco diferente.',
  ],
  references: [
    'Friedewald WT et al. Clin Chem 1972;18:499-502.',
    'Martin SS et al. JAMA 2013;310:2061-8.',
    'Sajja A et al. JAMA Netw Open 2021;4:e2128817.',
    'Sampson M et al. JAMA Cardiol 2020;5:540-8.',
    'Rached FH et al. Arq Bras Cardiol 2025;122:e20250640.',
    'National Cholesterol Education Program, Adult Treatment Panel III, 2001.',
  ],
};
