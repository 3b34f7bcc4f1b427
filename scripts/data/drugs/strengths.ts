const UNITS = new Map(
  Object.entries({
    '%': '%',
    PCC: '%',
    G: 'g',
    MG: 'mg',
    'MG I': 'mg de iodo',
    MCG: 'mcg',
    L: 'L',
    ML: 'mL',
    MCL: 'µL',
    MEQ: 'mEq',
    MMOL: 'mmol',
    U: 'U',
    UI: 'UI',
    MU: 'milhões de U',
    MUI: 'milhões de UI',
    MILHÕES: 'milhões',
    UEL: 'UEL',
    UFP: 'UFP',
    UTR: 'UTR',
    KBQ: 'kBq',
    CM2: 'cm²',
    H: 'h',
    DIA: 'dia',
    DOSE: 'dose',
  }),
);

const NUMBER = String.raw`\d[\d.,]*`;
const THOUSANDS = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const QUANTITY = new RegExp(`^(${NUMBER})? ?(.+)$`);

/** A dot is a thousands separator unless some number of the same strength uses it as a decimal. */
function usesDecimalDot(strength: string): boolean {
  const numbers = strength.match(new RegExp(NUMBER, 'g')) ?? [];
  return numbers.some((number) => number.includes('.') && !THOUSANDS.test(number));
}

function formatQuantity(text: string, hasDecimalDot: boolean): string | undefined {
  const [, number, publishedUnit = ''] = QUANTITY.exec(text.trim()) ?? [];
  const unit = UNITS.get(publishedUnit);
  if (!unit || !number) return unit;
  // Units of activity come in thousands whatever the other numbers do.
  const isDotDecimal = hasDecimalDot && !(unit.startsWith('U') && THOUSANDS.test(number));
  const value = Number((isDotDecimal ? number : number.replaceAll('.', '')).replace(',', '.'));
  if (Number.isNaN(value)) return undefined;
  const valueText = value.toLocaleString('pt-BR', { maximumFractionDigits: 10 });
  return unit === '%' ? `${valueText}%` : `${valueText} ${unit}`;
}

/** Formats "250MG/ 5 ML" or "12 MG (36 UI)". */
function formatAmount(text: string, hasDecimalDot: boolean): string | undefined {
  const notations = /^([^()]+)\(([^()]+)\) *$/.exec(text)?.slice(1);
  if (notations) {
    const [amount, equivalent] = notations.map((notation) => formatAmount(notation, hasDecimalDot));
    return amount && equivalent && `${amount} (${equivalent})`;
  }
  const quantities = text.split('/').map((quantity) => formatQuantity(quantity, hasDecimalDot));
  return /^\s*\d/.test(text) && quantities.every(Boolean) ? quantities.join('/') : undefined;
}

/** Turns "(2,5 + 850) MG" and "2,5 + 850 MG" into "2,5 MG + 850 MG". */
function distributeUnits(strength: string): string {
  return strength
    .replace(/^([\d., ]+\+)+[\d., ]+(?=[A-Z/ ]+$)/, '($&)')
    .replace(/(?<=^|\+) *\(([^()]+)\)([^+]*)/g, (_match, terms: string, unit: string) =>
      terms
        .split('+')
        .map((term) => `${term.trim()} ${unit.trim()}`)
        .join('+'),
    );
}

/**
 * Rewrites a published strength in one notation, keeping the order of its amounts. Returns an
 * empty text unless every amount has a number and a known unit: a strength is never guessed.
 */
export function formatStrength(publishedStrength: string): string {
  const strength = publishedStrength
    .replaceAll('U.I.', 'UI')
    .replace(/(?<=\d) ?, ?(?=\d)/g, ',')
    .replace(/(?<=\d) (?=000)/g, '')
    .replace(/MG[. ]ML\b/, 'MG/ML')
    .replace(/(?<=MCG)[ /]+(JATO DOSE|DOSE?|PUFF|INAL)\b/g, '/DOSE');
  const terms = strength.split(/\+(?![^()]*\))/);
  // In "3 MG + (2 + 2) MG" each term is a different tablet of one pack.
  if (terms.length > 1 && terms.some((term) => term.includes('+')) && !strength.includes('/')) {
    const tablets = terms.map(formatStrength);
    return tablets.every(Boolean) ? tablets.join('; ') : '';
  }
  const hasDecimalDot = usesDecimalDot(strength);
  const amounts = distributeUnits(strength)
    .replace(/^\((?!.*\))/, '')
    .split('+')
    .map((amount) => formatAmount(amount, hasDecimalDot));
  return amounts.every(Boolean) ? amounts.join(' + ') : '';
}
