import { burnsTool } from '@/domain/tools/burns';
import { curb65Tool } from '@/domain/tools/curb-65';
import { ldlTool } from '@/domain/tools/ldl';

import { createRecordSearch } from './search-records';

const searchRecords = createRecordSearch(
  [
    { href: 'a', toolId: 'ldl', title: 'Colesterol LDL', note: 'Leito 4, João D’Ávila ❤️' },
    { href: 'b', toolId: 'ldl', title: 'Colesterol LDL', note: 'Leito 65, reduzir 50%' },
    { href: 'c', toolId: 'burns', title: 'Queimaduras', note: 'Leito 4' },
    { href: 'd', toolId: 'curb-65', title: 'CURB-65', note: 'Leito 7' },
    { href: 'e', toolId: 'removed', title: 'Índice antigo', note: '' },
  ],
  [ldlTool, burnsTool, curb65Tool],
);

test.each([
  ['a note typed without accents or case', '  JOAO ', ['a']],
  ['the words of a note in any order', 'avila leito', ['a']],
  ['a curly quote by a straight one', "d'avila", ['a']],
  ['an emoji without its variation selector', '\u2764', ['a']],
  ['a percent sign as text', '%', ['b']],
  ['nothing by an underscore that no note holds', '_', []],
  ['a tool by the start of its title', 'queim', ['c']],
  ['a tool by a synonym', 'lipidograma', ['a', 'b']],
  ['a tool whose name holds a number', 'curb 65', ['d']],
  ['a tool and a note together', 'ldl leito 4', ['a']],
  ['a bed number in notes and not in tool names', 'leito 65', ['b']],
  ['a tool that has left the catalogue', 'indice', ['e']],
])('finds %s', (_description, query, expectedHrefs) => {
  expect(searchRecords(query).map(({ href }) => href)).toEqual(expectedHrefs);
});
