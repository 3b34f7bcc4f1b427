import type { ToolGuide } from '@/domain/tool/definition';

export const METHOD_LABELS = {
  bazett: 'Bazett',
  fridericia: 'Fridericia',
  framingham: 'Framingham',
};

export const QTC_STRINGS = {
  title: 'QT corrigido',
  bazettOverestimates: 'Acima de 100\u00A0bpm, Bazett superestima o QTc.',
  bazettUnderestimates: 'Abaixo de 60\u00A0bpm, Bazett subestima o QTc.',
  useFridericia: 'Usar Fridericia',
  describeExcessiveQt: (rrText: string): string =>
    `O QT deve ser menor que o intervalo RR, de ${rrText}.`,
};

export const QTC_GUIDE: ToolGuide = {
  interpretation:
    'Em ms, com os limites de QT prolongado da AHA/ACCF/HRS para adultos. A diretriz da SBC aceita até 450 no homem e 470 na mulher.',
  whenToUse: [
    'Antes e durante o uso de medicamentos que prolongam o QT.',
    'Na síncope, nos distúrbios eletrolíticos e na suspeita de síndrome do QT longo.',
  ],
  limitations: [
    'As faixas não valem com QRS de 120\u00A0ms ou mais, como no bloqueio de ramo e no ritmo de marca-passo.',
    'Na fibrilação atrial, use a média de vários batimentos.',
    'Meça na derivação de QT mais longo, sem incluir a onda U.',
    'A medida em mm pressupõe o papel a 25\u00A0mm/s.',
  ],
  references: [
    'Bazett HC. Heart 1920;7:353-70.',
    'Fridericia LS. Acta Med Scand 1920;53:469-86.',
    'Sagie A et al. Am J Cardiol 1992;70:797-801.',
    'Rautaharju PM et al. J Am Coll Cardiol 2009;53:982-91.',
  ],
};
