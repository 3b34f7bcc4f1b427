/** The abbreviations that start a dose form, as alternatives of a pattern, and their nouns. */
const NOUNS = {
  'COM|COMP': 'comprimido',
  'CAP|CAPS': 'cápsula',
  DRG: 'drágea',
  SOL: 'solução',
  'SUS|SUSP': 'suspensão',
  'EMU|EMUL': 'emulsão',
  PO: 'pó',
  GRAN: 'granulado',
  'CR|CREM|CREME': 'creme',
  POM: 'pomada',
  'GEL|GL': 'gel',
  GELE: 'geleia',
  XPE: 'xarope',
  'ELX|ELIXIR': 'elixir',
  'ADES|STT': 'adesivo',
  AER: 'aerossol',
  ANEL: 'anel',
  COLUT: 'colutório',
  CUR: 'curativo',
  DIU: 'dispositivo intrauterino',
  EMPL: 'emplastro',
  'ESM|ESMALTE': 'esmalte',
  ESPONJA: 'esponja',
  FIL: 'filme',
  GOMA: 'goma de mascar',
  'IMPL|IMPLANTE|DEPOT': 'implante',
  INJ: 'injetável',
  LIOF: 'liofilizado',
  LIQ: 'líquido',
  'LOC|LOCAO': 'loção',
  OVL: 'óvulo',
  PAS: 'pastilha',
  PAST: 'pasta',
  SAB: 'sabonete',
  SUP: 'supositório',
  TINT: 'tintura',
  'XAMP|SHAMP|SHAMPOO': 'xampu',
};

/**
 * What may follow the noun, in the order of a Portuguese name. Of each object, the first pattern
 * that matches applies. "@" is the ending that agrees in gender. Colours, flavours and other
 * words that do not distinguish forms are left out.
 */
const QUALIFIER_SLOTS: Record<string, string>[] = [
  { 'LIOF|LIOFILO|LIOFILIZADO': 'liofilizad@', 'REV|RV': 'revestid@', MOLE: 'mole' },
  {
    MAST: 'mastigável',
    'EFEV|EFERV': 'efervescente',
    ORODISP: 'orodispersível',
    DISP: 'dispersível',
  },
  { 'MCGRAN|MGRAN|MICROG': 'com microgrânulos' },
  { SOL: 'para solução', 'SUS|SUSP': 'para suspensão', EXTEMP: 'para preparação extemporânea' },
  {
    'INJ DIL INFUS|INJ INFUS|INJFUS': 'injetável',
    'DIL INF|DIL INFUS': 'para diluição e infusão',
    DIL: 'injetável para diluição',
    'INJ|INJETAVEL': 'injetável',
    'INFUS|INFU|SOL INF': 'para infusão',
    'IM|IV|SC': 'injetável',
    IVIT: 'intravítre@',
    'HD|HEMO': 'para hemodiálise',
    HF: 'para hemofiltração',
    'DP|DIA PER': 'para diálise peritoneal',
    'IRR|IRRIG': 'para irrigação',
    'BUC DERM VAG': 'bucal, dermatológic@ ou vaginal',
    'OR VAG': 'oral ou vaginal',
    'OR RET': 'oral ou retal',
    'OR INAL': 'oral ou para inalação',
    'OTO OFT': 'otológic@ ou oftálmic@',
    'INAL NAS': 'para inalação nasal',
    'INAL|INALACAO|NEBUL': 'para inalação',
    'NAS|NASAL': 'nasal',
    'OFT|OF|OCU|OC': 'oftálmic@',
    'OTO|OTOL': 'otológic@',
    'SUBL|SUB': 'sublingual',
    'BUC|BUCAL': 'bucal',
    'VAG|GIN|GINEC': 'vaginal',
    '(?<!LIB )RET|RETAL': 'retal',
    URET: 'uretral',
    'TRANSD|TRANS': 'transdérmic@',
    CAPI: 'capilar',
    'DERM|DER': 'dermatológic@',
    TOP: 'tópic@',
    'OR|ORAL': 'oral',
  },
  { 'SPR|SPRAY|SPY': 'em spray', AER: 'em aerossol' },
  {
    'PROL|AP|DESINT GRAD': 'de liberação prolongada',
    'RETARD|LIB RET': 'de liberação retardada',
    'LIB MOD': 'de liberação modificada',
    'LIB CONT': 'de liberação controlada',
  },
];

export const FORM_START_PATTERN = Object.keys(NOUNS).join('|');

function findPhrase(phrasesByPattern: Record<string, string>, text: string): string | undefined {
  return Object.entries(phrasesByPattern).find(([pattern]) =>
    new RegExp(`\\b(${pattern})\\b`).test(text),
  )?.[1];
}

/** Turns "COM REV LIB PROL" into "comprimido revestido de liberação prolongada". */
export function formatDoseForm(abbreviations: string): string {
  const [nounAbbreviation = '', ...qualifierWords] = abbreviations.match(/[A-Z]+/g) ?? [];
  const noun = findPhrase(NOUNS, nounAbbreviation) ?? '';
  const qualifiers = QUALIFIER_SLOTS.flatMap(
    (slot) => findPhrase(slot, qualifierWords.join(' ')) ?? [],
  );
  return qualifiers
    .reduce((form, qualifier) => {
      const isFeminine = /(a|ão)$/.test(noun) || /solução|suspensão/.test(form);
      return `${form} ${qualifier.replaceAll('@', isFeminine ? 'a' : 'o')}`;
    }, noun)
    .replace(/^((comprimido|cápsula)( revestido| mole)?) oral$/, '$1')
    .replace(/^pó( liofilizado)?( para solução)? injetável/, 'pó injetável');
}

export function isInjectable(form: string): boolean {
  return /injetável|infusão/i.test(form);
}
