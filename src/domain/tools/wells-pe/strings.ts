import type { ToolGuide } from '@/domain/tool/definition';

export const WELLS_PE_GUIDE: ToolGuide = {
  interpretation:
    'No modelo de dois níveis, o TEP é improvável com até 4 pontos e provável acima de 4.',
  whenToUse: [
    'Em adultos estáveis com suspeita clínica de TEP, para escolher entre o D-dímero e a imagem.',
  ],
  limitations: [
    'Sozinho, não confirma nem exclui TEP, e não deve atrasar a conduta no paciente instável.',
    'O item do diagnóstico mais provável vale 3 pontos e depende de quem avalia.',
    'Não foi derivado para gestantes nem para crianças.',
  ],
  references: [
    'Wells PS et al. Thromb Haemost 2000;83:416-20.',
    'Wells PS et al. Ann Intern Med 2001;135:98-107.',
    'van Belle A et al. JAMA 2006;295:172-9.',
  ],
};
