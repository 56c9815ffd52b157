import { layOutTrendChart, listTrendPoints } from '../../domain/wellTests/charts';
import { createWellRunner } from '../../test/wellTests';

let runner;

function addReading(date, fields) {
  runner.apply('createWellReading', { id: date, wellId: 'well', date, ...fields });
}

function getLevels() {
  const { staticLevelFt, pumpingLevelFt } = runner.get('well', 'well');
  return [staticLevelFt, pumpingLevelFt];
}

beforeEach(() => {
  runner = createWellRunner();
  addReading('2026-05-01', { staticLevelFt: 60, pumpingLevelFt: 110 });
});

describe("the well's levels", () => {
  test('follow the newest reading', () => {
    addReading('2027-01-11', { staticLevelFt: 62, pumpingLevelFt: 120 });

    expect(getLevels()).toEqual([62, 120]);
  });

  test('ignore a backdated reading', () => {
    addReading('2020-01-01', { staticLevelFt: 40, pumpingLevelFt: 80 });

    expect(getLevels()).toEqual([60, 110]);
  });

  test('keep a level that was entered on the well when the newest reading lacks it', () => {
    runner.apply('updateWell', { id: 'well', pumpingLevelFt: 130 });

    addReading('2027-01-11', { staticLevelFt: 62 });

    expect(getLevels()).toEqual([62, 130]);
  });

  test('are not reset by a change to the notes of a reading', () => {
    runner.apply('updateWell', { id: 'well', staticLevelFt: 70 });

    runner.apply('updateWellReading', { id: '2026-05-01', notes: 'Dry year' });

    expect(getLevels()).toEqual([70, 110]);
  });

  test('lose a pumping level that is shallower than the new static level', () => {
    addReading('2027-01-11', { staticLevelFt: 162 });

    expect(getLevels()).toEqual([162, null]);
  });

  test('regain the pumping level when a mistyped static level is corrected', () => {
    addReading('2027-01-11', { staticLevelFt: 162 });

    runner.apply('updateWellReading', { id: '2027-01-11', staticLevelFt: 62 });

    expect(getLevels()).toEqual([62, 110]);
  });

  test('return to the previous reading when the newest is deleted', () => {
    addReading('2027-01-11', { staticLevelFt: 62, pumpingLevelFt: 120 });

    runner.apply('deleteWellReading', { id: '2027-01-11' });

    expect(getLevels()).toEqual([60, 110]);
  });
});

test.each([
  [{}, 'reading_empty'],
  [{ amps: 8, date: '2027-01-12' }, 'reading_in_future'],
  [{ staticLevelFt: 241 }, 'below_well_bottom'],
  [{ staticLevelFt: 62, pumpingLevelFt: 61 }, 'above_static_level'],
  [{ volts: NaN }, 'not_a_number'],
])('a reading with %o is refused as %s', (fields, code) => {
  const input = { id: 'new', wellId: 'well', date: '2027-01-11', ...fields };

  expect(runner.getRefusal('createWellReading', input).fieldErrors).toMatchObject([{ code }]);
});

describe('a trend', () => {
  const size = { width: 300, height: 200 };

  test('lists the readings that have the quantity, oldest first', () => {
    addReading('2026-09-01', { amps: 8 });
    addReading('2020-01-01', { staticLevelFt: 40 });

    const points = listTrendPoints(runner.list('wellReading'), 'staticLevelFt');

    expect(points.map(({ value }) => value)).toEqual([40, 60]);
  });

  test('draws a deeper level lower', () => {
    const points = [
      { date: '2020-01-01', value: 40 },
      { date: '2026-01-01', value: 60 },
    ];

    const [shallow, deep] = layOutTrendChart([points], { ...size, isDepth: true }).lines[0].markers;

    expect(deep.y).toBeGreaterThan(shallow.y);
  });

  test.each([0, 0.05, 240])('keeps a single value of %d inside the plot', value => {
    const { plot, lines } = layOutTrendChart([[{ date: '2026-01-01', value }]], {
      ...size,
      isDepth: false,
    });

    const [{ x, y }] = lines[0].markers;
    expect(x).toBe((plot.left + plot.right) / 2);
    expect(Math.round(y)).toBeGreaterThanOrEqual(plot.top);
    expect(Math.round(y)).toBeLessThanOrEqual(plot.bottom);
  });
});
