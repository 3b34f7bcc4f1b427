import type { ToolGuide } from '@/domain/tool/definition';

export const NIHSS_GUIDE: ToolGuide = {
  interpretation:
    'As faixas são convencionais. Um déficit incapacitante pode justificar a reperfusão mesmo com total baixo.',
  whenToUse: [
    'Para quantificar o déficit neurológico no AVC agudo e acompanhar sua evolução.',
    'Examine na ordem dos itens e pontue o que o paciente faz, sem ajudá-lo nem supor o que ele conseguiria fazer.',
  ],
  limitations: [
    'Zero não exclui AVC. A escala subestima os déficits da circulação posterior e do hemisfério direito.',
    'Um item não testável soma zero, e o total pode subestimar o déficit.',
    'As figuras e as listas de palavras dos itens 9 e 10 não estão incluídas.',
  ],
  references: [
    'Brott T et al. Stroke 1989;20:864-70.',
    'Versão brasileira: Cerebrovasc Dis 2009;27:119-22.',
  ],
};
