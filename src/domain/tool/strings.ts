/** Portuguese text that every tool shares. */
export const TOOL_STRINGS = {
  notANumber: 'Digite um único número, como 1,5.',
  notAnInteger: 'Digite um número inteiro, sem casas decimais.',
  ambiguousComma: 'A vírgula separa os decimais. Digite os milhares sem ela, como 12500.',
  malformedDate: 'Digite a data como dd/mm/aaaa.',
  futureDate: 'A data não pode estar no futuro.',
  malformedTime: 'Digite a hora como hh:mm.',
  nonexistentTime: 'A hora vai de 00:00 a 23:59.',
  noneOfThese: 'Nenhum destes',
  yes: 'Sim',
  no: 'Não',
  total: 'Total',
  pointSum: 'Soma dos pontos',
  result: 'Resultado',
  describeNonexistentDate: (dateText: string): string => `A data ${dateText} não existe.`,
  describeOutOfRange: (rangeText: string): string => `Fora da faixa aceita: ${rangeText}.`,
  describeConversion: (inputLabel: string, unitLabel: string): string =>
    `${inputLabel} em ${unitLabel}`,
  describeRange: (minText: string, maxText: string): string => `${minText} a ${maxText}`,
  describeMaximum: (maxText: string): string => `de ${maxText}`,
};
