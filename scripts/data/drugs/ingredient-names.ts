import path from 'node:path';

import { foldWords, indexByLowerCase, modernizeSpelling, replaceWords } from '../lookups/spelling';
import { readCsv } from '../table-files';

/** Hydration, grade and legal remarks, which split one substance into several. */
const QUALIFIERS = [
  / (\p{L}+-)?\p{L}*idratad[oa](?!\p{L})/gu,
  / (anidr[oa]|micronizad[oa]|dessecado|2h2o|usp|q\.?s\.?p\.?)(?= |$)/g,
  / \(port\. 344.*\)/,
  / (a )?[\d,]+ ?%$/,
];

const GENERA = `Actaea Aesculus Alpinia Atropa Bacillus Bacopa Borago Bordetella Bothrops Branhamella
  Cassia Centaurium Cephaelis Cordia Corynebacterium Costus Crataegus Crotalus Curcuma Cynara Echinacea
  Escherichia Eucaliptus Frangula Gentiana Ginkgo Glycine Glycyrrhiza Haemophilus Harpagophytum
  Hedera Humulus Hypericum Jateorhiza Klebsiella Lachesis Levisticum Lonomia Loxosceles Matricaria
  Maytenus Melilotus Micrurus Mikania Mycobacterium Myroxylon Nasturtium Neisseria Oryza Panax
  Papaver Passiflora Pelargonium Persea Persicaria Petasites Peumus Phoneutria Pinus Piper Plantago Polygala
  Polygonum Polypodium Primula Rhamnus Rosmarinus Rumex Saccharomyces Salix Sambucus Senna Serenoa
  Silybum Smilax Staphylococcus Streptococcus Stryphnodendron Symphytum Tityus Tribulus Trifolium
  Uncaria Vaccinium Valeriana Verbena Vitex Zingiber`;
const SYMBOLS =
  'BCG CRM COVID fHbp HPV II IX NHBA OMV Rho SV TEA VII VIII XIII Willebrand Ga Lu Ra Tc';
const CAPITALIZED_WORDS = indexByLowerCase(`${GENERA} ${SYMBOLS}`);

/** A species followed by its botanical authority, with or without "extrato de". */
const PLANT = new RegExp(
  `^(?:extrato (?:seco )?de )?((?:${GENERA.split(/\s+/).join('|')}) [a-z-]+).*`,
  'i',
);
/** A letter or a short mix of letters and digits, as in "anfotericina B" and "H1N1". */
const DESIGNATOR =
  /(?<![\p{L}\d]|interferona )([b-df-np-z]|a(?=$| \(| e b| (?:conj|inat|puri|reco))|[a-z]{1,2}\d\w*|\d+[a-z])(?![\p{L}\d])/gu;

/** "Cloridrato de " and the like, unless the salt itself is the drug ("sulfato de magnésio"). */
const SALT_PREFIX = /^(?:(?!extrato|conjugado)\p{L}+(?:ato|eto)(?: (?:dis)?sódico)? de )+/iu;
const SALT_SUFFIX = / (sódic|dissódic|potássic|cálcic|magnésic|zíncic)[ao]$/;
const MINERAL =
  /^(alumínio|amônio|bário|benzila|bismuto|cálcio|cério|dimetila|(di)?meglumina|enxofre|lisina|lítio|magnésio|manganês|metila|mofetila|potássio|selênio|sódio|zinco|hidróxido)/;

/** Ingredients that some rows list a second time under another name. */
const REPEATED_NAMES = new Map([
  ['clavulanato de potássio', 'ácido clavulânico'],
  ['colecalciferol', 'vitamina D'],
  ['pantoprazol magnésico', 'pantoprazol sódico'],
  ['rifamicina SV sódica', 'rifamicina'],
]);

const VARIANTS = readCsv<'variant' | 'name'>(path.join(__dirname, 'substance-variants.csv'));

/** Returns the lower-case name under which a published ingredient is grouped. */
export function normalizeIngredient(publishedName: string): string {
  const name = QUALIFIERS.reduce(
    (text, qualifier) => text.replace(qualifier, ''),
    publishedName.trim().toLowerCase(),
  );
  const variant = VARIANTS.find((row) => row.variant === name);
  return modernizeSpelling((variant?.name ?? name).replace(PLANT, '$1'));
}

/** Restores the capitals of the genera, symbols and designators in a lower-case text. */
export function restoreCapitals(text: string): string {
  return replaceWords(text, CAPITALIZED_WORDS)
    .replace('Cassia Senna', 'Cassia senna')
    .replace(DESIGNATOR, (designator) => designator.toUpperCase());
}

export function measureSaltPrefix(name: string): number {
  const length = SALT_PREFIX.exec(name)?.[0].length ?? 0;
  return MINERAL.test(name.slice(length)) ? 0 : length;
}

/** Drops an ingredient that is listed again as its salt: "hidroxizina;cloridrato de hidroxizina". */
export function dropRepeatedBases(names: readonly string[]): string[] {
  const bases = names.flatMap((name) => {
    const base =
      REPEATED_NAMES.get(name) ?? name.slice(measureSaltPrefix(name)).replace(SALT_SUFFIX, '');
    return base === name ? [] : base;
  });
  return [...new Set(names)].filter((name) => !bases.includes(name));
}

/** Moves the salt prefix to the end: a drug is sorted and looked for by what follows it. */
export function toSortKey(name: string): string {
  const length = measureSaltPrefix(name);
  return foldWords(`${name.slice(length)} ${name.slice(0, length)}`);
}
