import { advanceTo, buildCode } from '@test/cpr-codes';

import { describeCodeLogSummary } from './log-summary';
import { formatCodeReport } from './report';
import { closeAbandonedLog, closeLog } from './running-code';

test('formats a log for the medical record', () => {
  const code = buildCode(
    [10, 'shock'],
    [140, 'adrenaline'],
    [150, 'note', 'IOT\n7,5'],
    [200, 'rosc'],
  );
  const log = {
    ...closeLog(advanceTo(code, 260)),
    patient: { group: 'adult', weightKg: null },
    note: 'Sala vermelha',
  };

  expect(formatCodeReport(log).split('\n')).toEqual([
    'Registro de PCR',
    'Paciente: adulto',
    'Início: 08/01/2027 09:41:00',
    'Término: 08/01/2027 09:45:20',
    'Duração: 04:20',
    'Choques: 1',
    'Doses de adrenalina: 1',
    'Doses de amiodarona: 0',
    'Desfecho: RCE',
    '',
    '09:41:00 (00:00) Início da RCP',
    '09:41:10 (00:10) Choque 1',
    '09:43:10 (02:10) Fim do ciclo 1',
    '09:43:20 (02:20) Adrenalina · 1ª dose',
    '09:43:30 (02:30) Nota: IOT 7,5',
    '09:44:20 (03:20) RCE · pulso presente',
    '',
    'Nota: Sala vermelha',
  ]);
});

test('does not report ROSC as the outcome when a new arrest followed it', () => {
  const log = closeLog(buildCode([10, 'rosc'], [20, 'rearrest']));

  expect(formatCodeReport(log)).toContain('Desfecho: Nova parada após RCE');
});

test('reports no end time for an abandoned log', () => {
  const log = closeAbandonedLog(advanceTo(buildCode([10, 'shock']), 7200));

  expect(formatCodeReport(log)).toContain('Término: não informado\nChoques: 1');
});

test.each([
  [860, 3, true, '14:20', '3 choques · RCE'],
  [59, 1, false, '00:59', '1 choque · sem RCE'],
  [5400, 0, false, '1:30:00', 'sem choque · sem RCE'],
])('summarizes %i s with %i shocks', (durationSeconds, shockCount, hasRosc, duration, outcome) => {
  const summary = { startedAtMs: 0, endedAtMs: durationSeconds * 1000, shockCount, hasRosc };

  expect(describeCodeLogSummary(summary)).toMatchObject({ duration, outcome });
});
