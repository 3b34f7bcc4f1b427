import { findDetailRow, getOutcome, getResult } from '@test/evaluate';

import { phoenixDefinition } from './definition';

const CHILD_ENTRIES = { suspectedInfection: 'yes', ageGroup: 'from2Years' };
const NORMAL_ENTRIES = {
  respiratorySupport: 'none',
  vasoactiveDrugs: '0',
  lactateMmolL: '1',
  meanArterialMmHg: '65',
  plateletsPerMm3: '250.000',
  inr: '1',
  dDimerMgLFeu: '0,4',
  fibrinogenMgDl: '300',
  glasgowPoints: '15',
  fixedPupils: 'no',
};

function getPhoenix(entries, options?) {
  return getResult(phoenixDefinition, { ...CHILD_ENTRIES, ...entries }, options);
}

function getNoticeText(entries) {
  return getPhoenix(entries)
    .notices.map(({ text }) => text)
    .join(' ');
}

test('has no total or band while nothing is measured', () => {
  expect(getOutcome(phoenixDefinition, CHILD_ENTRIES).status).toBe('incomplete');
});

test.each([
  [{}, 0, 'Não preenche critérios de sepse'],
  [{ vasoactiveDrugs: '1' }, 1, 'Não preenche critérios de sepse'],
  [{ lactateMmolL: '' }, 0, 'Não exclui sepse'],
  [{ inr: '2', fibrinogenMgDl: '' }, 1, 'Não exclui sepse'],
  [{ inr: '2', glasgowPoints: '9' }, 2, 'Sepse'],
  [{ fixedPupils: 'yes' }, 2, 'Sepse'],
  [{ inr: '2', vasoactiveDrugs: '1' }, 2, 'Choque séptico'],
  [{ suspectedInfection: 'no', vasoactiveDrugs: '1' }, 1, 'Não preenche critérios de sepse'],
  [{ suspectedInfection: 'no', vasoactiveDrugs: '2' }, 2, 'Disfunção sem infecção'],
])('normal values except %j give %d, "%s"', (entries, value, label) => {
  expect(getPhoenix({ ...NORMAL_ENTRIES, ...entries })).toMatchObject({
    value,
    classification: { band: { label } },
  });
});

test('shows a dash rather than zero for a system with no measurement', () => {
  expect(getPhoenix({ inr: '2', glasgowPoints: '15' }).summary).toBe(
    'Resp – · Cardio – · Coag 1 · Neuro 0',
  );
});

test('names what a partial subscore lacks', () => {
  expect(findDetailRow(getPhoenix({ inr: '2' }), 'Coagulação').caption).toBe(
    'Sem medida: plaquetas, D-dímero, fibrinogênio',
  );
});

test('warns of every variable that was not measured', () => {
  expect(getNoticeText({ ...NORMAL_ENTRIES, lactateMmolL: '', fixedPupils: '' })).toContain(
    'Sem medida: lactato, pupilas.',
  );
});

test('has no warning when everything was measured', () => {
  expect(getPhoenix(NORMAL_ENTRIES).notices).toEqual([]);
});

test('counts respiratory support without a usable ratio as not measured', () => {
  const entries = {
    ...NORMAL_ENTRIES,
    respiratorySupport: 'invasive',
    fio2Percent: '80',
    spo2Percent: '99',
  };

  expect(getNoticeText(entries)).toContain('Sem medida: oxigenação.');
});

test('counts a systolic pressure alone as no mean pressure', () => {
  expect(getNoticeText({ ...NORMAL_ENTRIES, meanArterialMmHg: '', systolicMmHg: '50' })).toContain(
    'Sem medida: PAM.',
  );
});

test('warns that sepsis without cardiovascular data may be shock', () => {
  expect(getNoticeText({ inr: '2', glasgowPoints: '9' })).toContain(
    'o choque séptico não está excluído',
  );
});

test('explains a subscore that was capped', () => {
  const { steps } = getPhoenix({ glasgowPoints: '3', fixedPupils: 'yes' });

  expect(steps.find(({ title }) => title.startsWith('Neurológico')).note).toBe(
    'A soma passa do teto: contam 2 pontos.',
  );
});

test.each([
  ['lactateMmolL', '45', 'mg/dL', 0],
  ['lactateMmolL', '45,05', 'mg/dL', 1],
  ['dDimerMgLFeu', '2.000', 'ng/mL', 0],
  ['dDimerMgLFeu', '2.001', 'ng/mL', 1],
  ['plateletsPerMm3', '100', 'mil/mm³', 0],
  ['plateletsPerMm3', '99', '×10⁹/L', 1],
  ['fibrinogenMgDl', '0,99', 'g/L', 1],
])('%s of %s %s gives %d', (key, entry, unitLabel, expected) => {
  expect(getPhoenix({ [key]: entry }, { units: { [key]: unitLabel } }).value).toBe(expected);
});

test('refuses a diastolic pressure that reaches the systolic', () => {
  expect(getOutcome(phoenixDefinition, { systolicMmHg: '60', diastolicMmHg: '60' }).errors).toEqual(
    {
      diastolicMmHg: 'A diastólica deve ser menor que a sistólica.',
    },
  );
});

test('says why a systolic pressure alone does not score', () => {
  expect(getNoticeText({ systolicMmHg: '50' })).toContain(
    'só pontua com a sistólica e a diastólica',
  );
});

test('refuses a D-dimer of 12,500 ng/mL, which is valid as a decimal and as thousands', () => {
  const entries = { ...CHILD_ENTRIES, dDimerMgLFeu: '12,500' };

  expect(
    getOutcome(phoenixDefinition, entries, { units: { dDimerMgLFeu: 'ng/mL' } }).errors,
  ).toEqual({
    dDimerMgLFeu: 'A vírgula separa os decimais. Digite os milhares sem ela, como 12500.',
  });
});

test('accepts a D-dimer of 12,500 mg/L, which is valid only as a decimal', () => {
  expect(getPhoenix({ dDimerMgLFeu: '12,500' }).value).toBe(1);
});
