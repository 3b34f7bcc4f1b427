/** Adapted wording, in the order of the Brazilian form (Mattos, 2006). */
const ITEM_TEXTS = [
  'Deixa passar detalhes ou erra por descuido em lições e outras tarefas',
  'Custa a sustentar a atenção em tarefas ou brincadeiras',
  'Dá a impressão de não escutar quando alguém lhe dirige a palavra',
  'Larga instruções pela metade e deixa lições ou obrigações sem concluir',
  'Atrapalha-se ao organizar o que precisa fazer',
  'Foge de tarefas que pedem esforço mental por muito tempo, ou as faz a contragosto',
  'Perde objetos de que precisa, como material escolar ou brinquedos',
  'Desvia a atenção para o que acontece ao redor',
  'Esquece coisas da rotina diária',
  'Agita mãos ou pés, ou não sossega no assento',
  'Levanta-se na aula ou em outros momentos em que deveria ficar no lugar',
  'Corre ou escala as coisas sem parar, em hora ou local inadequado',
  'Custa a brincar ou se divertir com tranquilidade',
  'Vive em movimento, como se tivesse um motor ligado',
  'Fala além da conta',
  'Dispara a resposta antes de ouvir a pergunta inteira',
  'Custa a aguardar a própria vez',
  'Corta a fala dos outros ou invade conversas e brincadeiras',
  'Perde a calma e o controle',
  'Bate boca com adultos',
  'Enfrenta os adultos ou se nega a cumprir seus pedidos e regras',
  'Aborrece os outros de propósito',
  'Atribui a outras pessoas os próprios erros ou a má conduta',
  'Ofende-se ou se irrita com os outros por pouco',
  'Demonstra raiva e guarda mágoa',
  'Age com maldade ou busca vingança',
];

export interface SnapItem {
  itemNumber: number;
  inputKey: string;
  text: string;
  /** The number and the text. */
  label: string;
}

export function getItemKey(itemNumber: number): string {
  return `item${itemNumber}`;
}

export const SNAP_ITEMS: readonly SnapItem[] = ITEM_TEXTS.map((text, index) => {
  const itemNumber = index + 1;
  return { itemNumber, inputKey: getItemKey(itemNumber), text, label: `${itemNumber}. ${text}` };
});

export const RATING_OPTIONS = ['Nem um pouco', 'Só um pouco', 'Bastante', 'Demais'].map(
  (label, points) => ({ value: String(points), label, points }),
);
