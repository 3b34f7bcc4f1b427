import { findLabelledProduct, groupPresentations } from './drug-detail';
import { findDrug, listDrugInitials, listDrugsByInitial, openDrugRows } from './drug-rows';

function listBrands(id: string) {
  return findDrug(id)
    .products.filter(({ isBrand }) => isBrand)
    .map(({ name }) => name);
}

function listIdsByInitial(initial: string) {
  const { rowCount, readRow } = listDrugsByInitial(initial);
  return Array.from({ length: rowCount }, (_, position) => readRow(position).id);
}

test('A to Z lists every drug once, each with its own id', () => {
  expect([...new Set(listDrugInitials().flatMap(listIdsByInitial))]).toEqual(openDrugRows().ids);
});

test.each([
  ['cloridrato-de-metformina', 'M'],
  ['sulfato-de-magnesio', 'S'],
])('%s is listed under %s', (id, initial) => {
  expect(listIdsByInitial(initial)).toContain(id);
});

test('no hydrate is an entry of its own', () => {
  expect(openDrugRows().ids.filter((id) => /idratad/.test(id))).toEqual([]);
});

test.each([
  ['succinato-de-metoprolol', 'Selozok', 'Lopressor'],
  ['decanoato-de-haloperidol', 'Haldol Decanoato', 'Haldol'],
  ['insulina-humana-nph', 'Humulin N', 'Humulin R'],
  ['anfotericina-b-lipossomal', 'Ambisome', 'Anforicin B'],
  ['toxina-botulinica-a-botox', 'Botox', 'Dysport'],
  ['cloridrato-de-prometazina', 'Fenergan', 'Lisador'],
  ['amoxicilina', 'Amoxil', 'Clavulin'],
  ['dipirona', 'Novalgina', 'Dipirona Monoidratada'],
])('the brands of %s include %s and not %s', (id, includedName, excludedName) => {
  expect(listBrands(id)).toContain(includedName);
  expect(listBrands(id)).not.toContain(excludedName);
});

test('a drug has the class of most of its listings', () => {
  expect(findDrug('clonazepam').drugClass).toBe('Antiepilépticos');
});

test('a form lists each strength once, in ascending order', () => {
  const tablets = groupPresentations(findDrug('carvedilol')).find(
    ({ form }) => form === 'Comprimido',
  );

  expect(tablets.strengths.map(({ strength }) => strength)).toEqual([
    '3,125 mg',
    '6,25 mg',
    '12,5 mg',
    '25 mg',
  ]);
});

test('a brand has only its own strengths', () => {
  const drug = findDrug('insulina-glargina');
  const toujeo = drug.products.find(({ name }) => name === 'Toujeo');

  expect(groupPresentations(drug, toujeo)).toMatchObject([
    { strengths: [{ strength: expect.stringMatching(/^300 UI?\/mL$/) }] },
  ]);
});

test('a brand without a label gives way to the first product with one', () => {
  const products = [{ name: 'A' }, { name: 'B', labelSetId: '100000001' }];

  expect(findLabelledProduct({ products }, products[0]).name).toBe('B');
});

test('the strength of one ingredient does not stand for a whole combination', () => {
  const { presentations } = findDrug('budesonida-fumarato-de-formoterol');

  expect(presentations.map(({ strength }) => strength)).not.toContain('12 mcg');
});
