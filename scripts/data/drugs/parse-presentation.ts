import type { Presentation } from '@/domain/lookups/drug-rows';

import { FORM_START_PATTERN, formatDoseForm, isInjectable } from './dose-forms';
import { formatStrength } from './strengths';
import { capitalizeText } from '../lookups/spelling';

/** Slips and ambiguous abbreviations of the publisher, and what they stand for. */
const REPAIRS: [RegExp, string][] = [
  [/(&NBSP;|\s)+/g, ' '],
  [/Ó/g, 'O'],
  [/(?<=[A-Z]{3})\./g, ''],
  [/LOÇ(ÃO)?/g, 'LOC'],
  [/\b(CT)(BL)|(RETARD)(CT)|\b(COM)(REV)|\b(G)(CREM)/g, '$1$3$5$7 $2$4$6$8'],
  [/(\/COM( COM)?| CM)(?= )/, ' COM'],
  [/ PO INAL OR \+/, ' +'],
  // The chambers of a nutrition bag are infused together, at other concentrations.
  [/^.*SOL AA .*(?=EMU LIP|SOL GLIC INFUS)/, ''],
  [/\bIVI T\b/, 'IVIT'],
  [/\bSOL CAP\b/, 'SOL CAPI'],
  [/\bPAST (?=DURA|SBR)/, 'PAS '],
  [/(?<!CAPS? )\bGEL (?=DURA|MOLE)/, 'CAP '],
  [/\b(PO LIOF|COM REV) (?=CAP\b)/, ''],
];

const PACKAGING_START =
  /(?<![A-Z])(CT|CX|FR|FRAS|FA|BL|AMP|BG|BOLSA?|ENV|ENVOL|STR|TB|TUBO|PT|SER|CART?|CARP|CARPULES|EST|GAL|BOMBO|FLAC|SACH|EMB|DISPLAY|DISP(?! CT| CX)|FILME PLAS|PACK)(?![A-Z])/;
/** A strength, then the words of a dose form. A pack of several forms or doses has several. */
const COMPONENT = new RegExp(
  `[+/ ]*(.*?)(?<![A-Z])((?:${FORM_START_PATTERN})(?![A-Z])[A-Z /-]*)`,
  'g',
);

/** Forms whose strength means nothing without the amount of product that holds it. */
const MEASURED_FORM = /^(xarope|creme|pomada|gel|(solução|suspensão) (oral|oftálmica))/;

const INJECTION_ROUTES = {
  IM: 'IM',
  IV: 'IV',
  SC: 'SC',
  IT: 'intratecal',
  EPI: 'epidural',
  IA: 'intra-articular',
  IAR: 'intra-arterial',
  IVIT: 'intravítrea',
  IC: 'intracavernosa',
  IP: 'intraperitoneal',
  IVES: 'intravesical',
  PERI: 'perineural',
  ET: 'endotraqueal',
  INAL: 'inalatória',
  RET: 'retal',
};

function formatRoutes(abbreviations: string): string {
  const words = abbreviations.split(/[ /]/);
  return Object.entries(INJECTION_ROUTES)
    .filter(([abbreviation]) => words.includes(abbreviation))
    .map(([, route]) => route)
    .join('/');
}

/** Reads the volume only where the packaging states a single one, and no diluent. */
function formatVolume(packaging: string): string {
  const volumes = packaging.match(/[\d.,]+ ?ML\b/g) ?? [];
  const [, volume = ''] = /^[^+]* X ?([\d.,]+ ?ML)\b/.exec(packaging) ?? [];
  return volumes.length === 1 && !packaging.includes('DIL') ? formatStrength(volume) : '';
}

function describePack(
  components: readonly Pick<Presentation, 'form' | 'strength'>[],
): Presentation {
  const forms = [...new Set(components.map(({ form }) => form))];
  const descriptions = components.map(({ form, strength }) =>
    forms.length > 1 ? `${strength} (${form})` : strength,
  );
  return {
    form:
      forms.length > 1
        ? 'Conjunto de formas diferentes'
        : `${capitalizeText(forms.join())} (conjunto de doses)`,
    strength: components.every(({ strength }) => strength) ? descriptions.join('; ') : '',
    route: '',
    volume: '',
  };
}

/** Reads the free text of a CMED presentation: strength, dose form, route, then packaging. */
export function parsePresentation(publishedText: string): Presentation {
  const text = REPAIRS.reduce(
    (repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement),
    publishedText.toUpperCase(),
  );
  const packagingOffset = PACKAGING_START.exec(text)?.index ?? text.length;
  const description = text.slice(0, packagingOffset);
  const components = [...description.matchAll(COMPONENT)].map(([, strength = '', form = '']) => ({
    strength: formatStrength(strength),
    form: formatDoseForm(form),
  }));
  if (components.length > 1) return describePack(components);

  const { form, strength } = components[0] ?? { form: '', strength: formatStrength(description) };
  if (isInjectable(form)) {
    const hasVolume = strength !== '' && !form.startsWith('pó');
    const volume = hasVolume ? formatVolume(text.slice(packagingOffset)) : '';
    return {
      form: capitalizeText(form),
      // "40 mg/0,4 mL" in a syringe of 0,4 mL is what other rows call "40 mg".
      strength: volume ? strength.replaceAll(`/${volume}`, '') : strength,
      route: formatRoutes(description),
      volume,
    };
  }
  const isDrops =
    /^(solução|suspensão|emulsão)( oral)?$/.test(form) && /\b(GOT|CGT|CTG)\b/.test(text);
  const lacksDenominator = MEASURED_FORM.test(form) && !/(\/[^+]+|%)$/.test(strength);
  return {
    form: capitalizeText(isDrops ? `${form} em gotas` : form),
    strength: lacksDenominator ? '' : strength,
    route: '',
    volume: '',
  };
}
