import { describe, expect, test } from 'vitest';
import { previewFile } from './previewFile';

const previewLines = (lines, kind = 'customers') =>
  previewFile(kind, Buffer.from(lines.join('\n')));

/** Previews one customer for each of `values`, which go in the column `title`. */
function previewColumn(title, ...values) {
  return previewLines([
    `Name,Address,${title}`,
    ...values.map((value, index) => `Ann ${index},1 Oak St,"${value}"`),
  ]);
}

const getWell = ({ records }) => records[0].sites[0].wells[0];

describe('numbers and dates', () => {
  test.each(['1,250.50', '$ 1250.5', '1.250,50', '1 250,50', '1250.50 USD'])(
    '%s is 125050 cents',
    async text => {
      expect((await previewColumn('Balance', text)).records[0].openingBalanceCents).toBe(125_050);
    },
  );

  test.each(['6 5/8', '6-5/8 in', '6⅝″', '6.625'])('%s is 6.625 inches', async text => {
    expect(getWell(await previewColumn('Casing', text)).casingIn).toBe(6.625);
  });

  test.each(['2019-08-03', '08/03/19', 'Aug 3, 2019', '3-Aug-19', '8/3/2019 10:00 AM', '43680'])(
    '%s is August 3, 2019',
    async text => {
      expect(getWell(await previewColumn('Installed', text)).equipment[0].installedAt).toBe(
        '2019-08-03',
      );
    },
  );

  test('a column with a day above 12 first is read day first', async () => {
    const preview = await previewColumn('Installed', '8/3/2019', '18/3/2019');

    expect(getWell(preview).equipment[0].installedAt).toBe('2019-03-08');
  });

  test('a date with two readings is refused in a column of both orders', async () => {
    const { errors } = await previewColumn('Installed', '8/3/2019', '18/3/2019', '3/18/2019');

    expect(errors).toEqual([
      {
        row: 2,
        messages: [
          'Installed “8/3/2019” could be Aug 3, 2019 or Mar 8, 2019. Write 2019-08-03 or 2019-03-08.',
        ],
      },
    ]);
  });

  test.each([
    ['Depth', '1.020', 'could mean 1020'],
    ['Depth', '73 m', 'is not a number in feet'],
    ['Depth', '20000', 'Enter 10000 or less'],
    ['Installed', '03.08.2019', 'could be'],
    ['Installed', '2/30/2019', 'is not a full date'],
    ['Serial', '4.71902E+11', 'Format the column as text'],
    ['Balance', '12.345', 'could mean 12345'],
  ])('%s “%s” skips the row and names the value', async (title, text, reason) => {
    const { records, errors } = await previewColumn(title, text);

    expect(records).toEqual([]);
    expect(errors).toEqual([{ row: 2, messages: [expect.stringContaining(`“${text}”`)] }]);
    expect(errors[0].messages[0]).toContain(reason);
  });
});

describe('column titles', () => {
  test('“Customer #” is not taken for the name', async () => {
    const { records } = await previewLines(['Customer #,Customer Name', '1042,Ann Lee']);

    expect(records).toMatchObject([{ name: 'Ann Lee' }]);
  });

  test('“Part #” is not taken for the name of an item', async () => {
    const lines = ['Part #,Description,Price', '88-104,Check valve,42'];

    expect((await previewLines(lines, 'items')).records).toMatchObject([{ name: 'Check valve' }]);
  });

  test.each([
    ['Credit balance', '40.00'],
    ['Static date', '8/3/2019'],
    ['Email opt in', 'Yes'],
  ])('“%s” is left out, and reported', async (title, text) => {
    expect((await previewColumn(title, text)).ignoredColumns).toEqual([title]);
  });

  test.each(['Depth to bedrock', 'Depth of casing', 'Depth to pump', 'Depth to static'])(
    '“%s” is not taken for the depth of the well',
    async title => {
      const preview = await previewLines([
        `Name,Address,${title},Depth of well`,
        'Ann,1 Oak St,35,240',
      ]);

      expect(getWell(preview).depthFt).toBe(240);
    },
  );

  test('“Depth to pump” is the setting of the pump', async () => {
    expect(getWell(await previewColumn('Depth to pump', '200')).equipment).toMatchObject([
      { type: 'pump', settingDepthFt: 200 },
    ]);
  });
});

describe('nothing is dropped silently', () => {
  test('a negative balance is reported and kept in the notes', async () => {
    const { records, warnings } = await previewColumn('Balance', '($40.00)');

    expect(records).toMatchObject([
      { openingBalanceCents: 0, notes: 'Credit before the import: $40.00' },
    ]);
    expect(warnings).toMatchObject([{ row: 2 }]);
  });

  test('an invalid email address is kept in the notes', async () => {
    const { records } = await previewColumn('Email', 'ann at example');

    expect(records).toMatchObject([{ email: '', notes: 'Email: ann at example' }]);
  });

  test.each([
    ['a total', 'TOTAL,,'],
    ['a footnote', 'Sunday January 10 2027 10:15 AM'],
    ['repeated titles', 'Name,Address,Depth'],
    ['a cell past the last column', 'Bob,2 Oak St,Elgin,240'],
    ['a well without an address', 'Bob,,240'],
  ])('a row with %s is reported as skipped', async (_description, line) => {
    const { records, errors } = await previewLines(['Name,Address,Depth', 'Ann,,', '', line]);

    expect(records).toMatchObject([{ name: 'Ann' }]);
    expect(errors).toMatchObject([{ row: 4 }]);
  });

  test('a billing address is the site only of a customer with no other', async () => {
    const { records } = await previewLines([
      'Name,Billing Street,Service Street',
      'Ann,1 Oak St,',
      'Bob,PO Box 4,2 Elm St',
    ]);

    expect(records).toMatchObject([
      { notes: '', sites: [{ address: '1 Oak St' }] },
      { notes: 'Billing address: PO Box 4', sites: [{ address: '2 Elm St' }] },
    ]);
  });
});

describe('matching', () => {
  test('namesakes with different phone numbers stay apart', async () => {
    const { records } = await previewLines([
      'Name,Phone',
      'Jo Smith,5125550100',
      'Jo Smith,5125550199',
    ]);

    expect(records).toHaveLength(2);
  });

  test('namesakes with different IDs stay apart', async () => {
    const { records } = await previewLines(['ID,Name', '1,Jo Smith', '2,Jo Smith']);

    expect(records).toHaveLength(2);
  });

  test('a later row fills in what an earlier row left blank', async () => {
    const { records } = await previewLines([
      'Name,Phone,Address',
      'Jo Smith,,1 Oak Street',
      'JO SMITH,5125550100,"1 Oak St., Elgin"',
    ]);

    expect(records).toMatchObject([{ phone: '5125550100', sites: [{ address: '1 Oak Street' }] }]);
  });

  test('two depths at one address are two wells', async () => {
    const { records } = await previewLines([
      'Name,Address,Depth',
      'Jo,1 Oak St,240',
      'Jo,1 Oak St,410',
    ]);

    expect(records[0].sites[0].wells).toMatchObject([{ name: 'Well' }, { name: 'Well 2' }]);
  });

  test('a balance that each row of a customer repeats counts once', async () => {
    const { records } = await previewLines([
      'Name,Address,Balance',
      'Jo,1 Oak St,50',
      'Jo,2 Elm St,50',
    ]);

    expect(records).toMatchObject([{ openingBalanceCents: 5000 }]);
  });

  test('items of one name in two categories keep their categories', async () => {
    const { records } = await previewLines(
      ['Item,Price', 'Pumps:1 hp,900', 'Motors:1 hp,400'],
      'items',
    );

    expect(records).toMatchObject([{ name: 'Pumps:1 hp' }, { name: 'Motors:1 hp' }]);
  });
});
