import { buildQuoteLines } from '../../screens/sizing/quoteLines';
import { buildDesign } from '../../test/pumps';

const chosenModel = {
  id: 'B10',
  brand: 'Bluestem',
  model: 'B10',
  hp: 1,
  headFt: 290,
  deliveredGpm: 10.9,
};

function buildItem(name, unit = 'each', priceCents = 100) {
  return { id: name, name, unit, priceCents, taxable: true };
}

function listPrices(items, design = buildDesign()) {
  return buildQuoteLines(design, chosenModel, items).map(line => line.unitCents);
}

test('a design becomes lines for the pump, pipe, wire and tank', () => {
  expect(buildQuoteLines(buildDesign({}, { wireRunFt: 350 }), chosenModel, [])).toMatchObject([
    { desc: 'Submersible pump, Bluestem B10, 1 hp', qty: 1 },
    { desc: 'Drop pipe, 1″ PE', qty: 300, unit: 'ft' },
    { desc: 'Submersible pump wire, copper, 12 AWG', qty: 350, unit: 'ft' },
    { desc: 'Pressure tank, 43 gal or larger', qty: 1 },
  ]);
});

test('each line takes the price of its one matching item', () => {
  const items = [
    buildItem('Submersible pump, 1hp', 'each', 1),
    buildItem('1 in PE pipe', 'ft', 2),
    buildItem('Pump wire, 12 AWG', 'ft', 3),
    buildItem('Pressure tank, 44 gal', 'each', 4),
  ];

  expect(listPrices(items)).toEqual([1, 2, 3, 4]);
});

test('an item that names the model wins over a generic pump', () => {
  expect(listPrices([buildItem('1 hp pump'), buildItem('Bluestem B10', 'each', 7)])[0]).toBe(7);
});

test('two matching items give no price', () => {
  expect(listPrices([buildItem('1 hp pump'), buildItem('Submersible pump, 1 hp')])[0]).toBe(0);
});

test('a fraction matches however it is typed', () => {
  const design = { ...buildDesign(), pipeOptionId: 'pe-SIDR-1.25' };

  expect(listPrices([buildItem('PE pipe 1-1/4"', 'ft')], design)[1]).toBe(100);
});

test.each([
  ['Submersible pump, 1.5 hp', 'each'],
  ['Jet pump, 1 hp', 'each'],
  ['Submersible pump', 'each'],
  ['Drop pipe, 1 1/4 in PE', 'ft'],
  ['Drop pipe, 1″ PE', 'roll'],
  ['Pump wire, 10 AWG', 'ft'],
  ['Pressure tank, 32 gal', 'each'],
  ['Pressure tank, 119 gal', 'each'],
])('"%s" per %s prices no line', (name, unit) => {
  expect(listPrices([buildItem(name, unit)])).toEqual([0, 0, 0, 0]);
});
