import { parsePresentation } from './parse-presentation';

test.each([
  ['12,50 MG COM CT BL AL PLAS TRANS X 30', '12,5 mg'],
  ['500MG COM REV BL AL AL X 30', '500 mg'],
  ['0.5 MG COM CT', '0,5 mg'],
  ['25.000 U.I./G CREM VAG CT', '25.000 UI/g'],
  ['100 000UI/ML SUS CT', '100.000 UI/mL'],
  ['1.250 MG COM CT', '1.250 mg'],
  ['(9.532 + 12.5) MG/COM COM REV CT', '9,532 mg + 12,5 mg'],
  ['400 MG + 80 MG COM CT', '400 mg + 80 mg'],
  ['(2 + 0,25) MG/5ML XPE CT', '2 mg/5 mL + 0,25 mg/5 mL'],
  ['(5 MG + 250 UI)/G POM DERM CT', '5 mg/g + 250 UI/g'],
  ['10 + 40 MG COM CT', '10 mg + 40 mg'],
  ['3 MG + (2 + 2) MG COM REV CT', '3 mg; 2 mg + 2 mg'],
  ['12 MG (36 UI) PO LIOF SOL INJ CT', '12 mg (36 UI)'],
  ['5 PCC&nbsp;SOL INJ CX', '5%'],
  ['30 MG CAP DURA + 500 MG COM REV CT', '30 mg (cápsula); 500 mg (comprimido revestido)'],
])('the strength of "%s" is %s', (text, expectedStrength) => {
  expect(parsePresentation(text).strength).toBe(expectedStrength);
});

test.each([
  '500 PO SOL INJ IV CT',
  '1000 UL PO LIOF SOL INJ CT',
  '2,0X10E13 GV/ML SUS INJ CT',
  '7,5 MG XPE CT',
])('the strength of "%s" is not guessed', (text) => {
  expect(parsePresentation(text).strength).toBe('');
});

test.each([
  ['1 G PÓ LIOF SOL INJ IV CT FA', 'Pó injetável'],
  ['4 MG PO LIOF SUS INJ CT FA', 'Pó liofilizado para suspensão injetável'],
  ['40 MG COM REV LIB RET CT', 'Comprimido revestido de liberação retardada'],
  ['300 MG SUP RET CT', 'Supositório retal'],
  ['20 MG CAP GEL DURA CT', 'Cápsula'],
  ['1 MG/G POM DERM CT', 'Pomada dermatológica'],
  ['1 MG/G CREM DERM CT', 'Creme dermatológico'],
  ['500 MG/ML SOL OR CT FR GOT PLAS OPC X 20 ML', 'Solução oral em gotas'],
  ['500 MG COM DISP BL AL PLAS X 200', 'Comprimido'],
])('the form of "%s" is %s', (text, expectedForm) => {
  expect(parsePresentation(text).form).toBe(expectedForm);
});

test('an injectable keeps its routes and volume', () => {
  expect(parsePresentation('5 MG/ML SOL INJ IV/IM CX 50 AMP VD AMB X 1,0 ML')).toMatchObject({
    route: 'IM/IV',
    volume: '1 mL',
  });
});

test('the volume of a diluent is not that of the drug', () => {
  expect(parsePresentation('60 MG SOL INJ CT FA VD + DIL X 4,5 ML').volume).toBe('');
});
