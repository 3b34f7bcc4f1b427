import type { ToolGuide } from '@/domain/tool/definition';

export const GLASGOW_GUIDE: ToolGuide = {
  interpretation:
    'As faixas graduam o traumatismo cranioencefálico e usam o total sem as pupilas. Registre também os componentes: ocular (O), verbal (V) e motor (M).',
  whenToUse: [
    'Para avaliar e acompanhar o nível de consciência no trauma e em outras lesões cerebrais agudas. Em cada componente, vale a melhor resposta.',
    'Até os 2 anos, use a versão do lactente, que adapta as respostas verbal e motora.',
  ],
  limitations: [
    'Sedação, bloqueio neuromuscular, intoxicação, hipoglicemia e choque baixam a pontuação sem que haja lesão cerebral.',
    'Intubação, edema das pálpebras ou paralisia podem impedir o teste de um componente. Nesse caso, não há total.',
    'Totais iguais podem vir de componentes diferentes, com prognósticos diferentes.',
  ],
  references: [
    'Teasdale G, Jennett B. Lancet 1974;2:81-4.',
    'James HE. Pediatr Ann 1986;15:16-22.',
    'Brennan PM et al. J Neurosurg 2018;128:1612-20.',
  ],
};
