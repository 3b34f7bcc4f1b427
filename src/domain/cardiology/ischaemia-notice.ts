import type { Notice } from '@/domain/tool/result';

/** For a coronary risk score whose total is low despite objective evidence of ischaemia. */
export const ISCHAEMIA_NOTICE: Notice = {
  severity: 'warning',
  text: 'Com troponina elevada ou desvio de ST, o total baixo não basta para tratar o caso como de baixo risco.',
};
