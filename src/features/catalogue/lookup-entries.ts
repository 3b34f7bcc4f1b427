import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BookText from 'lucide-react-native/icons/book-text';
import Pill from 'lucide-react-native/icons/pill';

import type { ScreenEntry } from './catalogue-entry';

/** Each id is also the `table` parameter of the lookups route. */
export const LOOKUP_ENTRIES: readonly ScreenEntry[] = [
  {
    id: 'cid10',
    title: 'CID-10',
    subtitle: 'Códigos de doenças, 10ª revisão',
    shortTitle: 'CID-10',
    shortSubtitle: 'Códigos',
    categories: ['lookups'],
    synonyms: ['ICD-10', 'classificação internacional de doenças', 'atestado'],
    icon: BookText,
    href: '/lookups?table=cid10',
  },
  {
    id: 'cid11',
    title: 'CID-11',
    subtitle: 'Códigos de doenças, 11ª revisão',
    shortTitle: 'CID-11',
    shortSubtitle: 'Códigos',
    categories: ['lookups'],
    synonyms: ['ICD-11', 'classificação internacional de doenças'],
    icon: BookOpenText,
    href: '/lookups?table=cid11',
  },
  {
    id: 'drugs',
    title: 'Medicamentos',
    subtitle: 'Genéricos, marcas e bulas',
    shortTitle: 'Medicamentos',
    shortSubtitle: 'Marcas e bulas',
    categories: ['lookups'],
    synonyms: ['remédios', 'fármacos', 'drogas', 'bula', 'bulário', 'princípio ativo'],
    icon: Pill,
    href: '/lookups?table=drugs',
  },
];
