import type { ToolGuide } from '@/domain/tool/definition';

export const WELLS_DVT_GUIDE: ToolGuide = {
  interpretation:
    'No modelo de dois níveis, a TVP é improvável com até 1 ponto e provável com 2 ou mais.',
  whenToUse: [
    'Em pacientes ambulatoriais ou da emergência com suspeita de TVP de membro inferior, antes do D-dímero ou do ultrassom.',
    'Com sintomas nas duas pernas, avalie a mais sintomática.',
  ],
  limitations: [
    'Sozinho, não confirma nem exclui TVP.',
    'É menos exato em internados, e não foi derivado para gestantes nem para os membros superiores.',
  ],
  references: [
    'Wells PS et al. N Engl J Med 2003;349:1227-35.',
    'Wells PS et al. JAMA 2006;295:199-207.',
  ],
};
