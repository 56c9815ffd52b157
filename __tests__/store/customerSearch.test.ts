import { putRecord } from '../../domain/records';
import { selectActiveDirectory } from '../../store/customers/directory';
import { searchDirectory } from '../../store/customers/search';
import { addPendingChanges, buildTables } from '../../store/records/tables';

function buildCustomer(id, name, phone = '') {
  return putRecord('customer', { id, name, phone, archived: false });
}

const tables = buildTables([
  [
    buildCustomer('dana', 'Dana Whitfield', '(512) 555-0142'),
    buildCustomer('rosa', 'Rosa Peña', '+1 830.555.0199'),
    buildCustomer('oneil', 'O’Neil Dairy'),
    putRecord('site', {
      id: 'site',
      customerId: 'dana',
      address: '4182 Quarry Ridge Rd.',
      archived: false,
    }),
  ],
]);

function selectDirectoryWith(...pendingChanges) {
  return selectActiveDirectory({ replica: { tables: addPendingChanges(tables, pendingChanges) } });
}

function searchIds(query, directory = selectDirectoryWith()) {
  return searchDirectory(directory, query).entries.map(entry => entry.customer.id);
}

test.each([
  ['whit', 'dana'],
  ['Whitfield, Dana', 'dana'],
  ['dana quarry', 'dana'],
  ['4182', 'dana'],
  ['5125550142', 'dana'],
  ['+1 (512) 555-0142', 'dana'],
  ['1-830-555-0199', 'rosa'],
  ['0199', 'rosa'],
  ['pena', 'rosa'],
  ["o'neil", 'oneil'],
  ['oneil', 'oneil'],
])('%j finds %s', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test.each([
  'whitfeild',
  'witfield',
  'hwitfield',
  'qhitfield',
  'wihtfield',
  'dana qaurry',
  'whitfeild qaurry',
  '4182 qaurry',
])('the misspelling %j finds the customer', query => {
  expect(searchIds(query)).toEqual(['dana']);
});

test.each(['zebra', '5125550143', '[*+?\\', 'иванов'])('%j finds nobody', query => {
  expect(searchIds(query)).toEqual([]);
});

test('a pending customer takes its alphabetical position', () => {
  expect(searchIds('', selectDirectoryWith(buildCustomer('eve', 'eve Park')))).toEqual([
    'dana',
    'eve',
    'oneil',
    'rosa',
  ]);
});

test("a pending site's address finds its customer", () => {
  const site = putRecord('site', {
    id: 'new',
    customerId: 'rosa',
    address: '9 Juniper Way',
    archived: false,
  });

  expect(searchIds('juniper', selectDirectoryWith(site))).toEqual(['rosa']);
});

test('an archived customer is left out', () => {
  const archived = putRecord('customer', {
    id: 'dana',
    name: 'Dana Whitfield',
    phone: '',
    archived: true,
  });

  expect(searchIds('dana whitfield', selectDirectoryWith(archived))).toEqual([]);
});

test('a misspelling finds its customer among more similar words than Fuse is given', () => {
  const letters = [...'abcdeghjklmnopqrsuvxyz'];
  const neighbors = letters.flatMap(first =>
    letters.map(second => buildCustomer(first + second, `Aaron Wh${first}${second}${first}ston`)),
  );

  expect(searchIds('whitfeild', selectDirectoryWith(...neighbors))[0]).toBe('dana');
});
