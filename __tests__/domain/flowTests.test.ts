import { layOutDrawdownChart } from '../../domain/wellTests/charts';
import { calculateFlowTestResults } from '../../domain/wellTests/flowTestResults';
import { addMinutes, getPhaseMinutes } from '../../domain/wellTests/flowTestTimer';
import { createWellRunner } from '../../test/wellTests';

let runner;

const getInstant = minutes => addMinutes('2027-01-11T15:00:00.000Z', minutes);
const buildContext = minutes => ({ occurredAt: getInstant(minutes) });
const getTest = () => runner.get('flowTest', 'test');
const getResults = () => calculateFlowTestResults(getTest(), runner.list('flowMeasurement'));

function logLevel(phase, elapsedMinutes, levelFt, flowGpm = null) {
  const input = { flowTestId: 'test', phase, elapsedMinutes, levelFt, flowGpm };
  runner.apply(
    'createFlowMeasurement',
    { id: `${phase}-${elapsedMinutes}`, ...input },
    buildContext(300),
  );
}

function stopPump(minutes) {
  runner.apply('stopFlowTestPump', { id: 'test' }, buildContext(minutes));
}

beforeEach(() => {
  runner = createWellRunner();
  runner.apply('startFlowTest', { id: 'test', wellId: 'well', staticLevelFt: 60 }, buildContext(0));
});

describe('results', () => {
  test('specific capacity is the average flow per foot of final drawdown', () => {
    logLevel('pumping', 60, 100, 10);
    logLevel('pumping', 30, 90, 10);

    expect(getResults()).toMatchObject({ drawdownFt: 40, specificCapacity: 0.25 });
  });

  test('average flow is weighted by time, up to the stop of the pump', () => {
    logLevel('pumping', 10, 80, 16);
    logLevel('pumping', 20, 85);
    logLevel('pumping', 50, 100, 10);
    stopPump(60);

    expect(getResults()).toMatchObject({ averageFlowGpm: 11, gallonsPumped: 660 });
  });

  test('no drawdown gives no specific capacity and no recovery', () => {
    logLevel('pumping', 60, 60, 10);
    stopPump(60);
    logLevel('recovery', 5, 60);

    expect(getResults()).toMatchObject({ drawdownFt: 0, specificCapacity: null, recovery: null });
  });

  test.each([
    [70, 75],
    [59, 100],
    [101, 0],
  ])('recovery from 100 ft to %d ft is %d percent', (levelFt, percent) => {
    logLevel('pumping', 60, 100, 10);
    stopPump(60);
    logLevel('recovery', 30, levelFt);

    expect(getResults().recovery).toEqual({ percent, elapsedMinutes: 30 });
  });

  test('a corrected measurement changes the results', () => {
    logLevel('pumping', 60, 190, 10);

    runner.apply('updateFlowMeasurement', { id: 'pumping-60', levelFt: 100 }, buildContext(61));

    expect(getResults().drawdownFt).toBe(40);
  });

  test('the chart continues recovery from the stop of the pump', () => {
    logLevel('pumping', 60, 100, 10);
    stopPump(60);
    logLevel('recovery', 40, 60);

    const { plot, lines } = layOutDrawdownChart(getTest(), runner.list('flowMeasurement'), {
      width: 300,
      height: 200,
    });

    expect(lines[1].markers).toEqual([{ x: plot.right, y: plot.top }]);
  });
});

describe('the timer', () => {
  test('counts each phase from its stored instant', () => {
    stopPump(60);

    expect(getPhaseMinutes(getTest(), 'pumping', getInstant(75))).toBe(60);
    expect(getPhaseMinutes(getTest(), 'recovery', getInstant(75))).toBe(15);
  });

  test('keeps the first of two stops', () => {
    stopPump(60);
    stopPump(70);

    expect(getTest().pumpStoppedAt).toBe(getInstant(60));
  });

  test('never stops before its start on a phone whose clock is behind', () => {
    stopPump(-3);

    expect(getTest().pumpStoppedAt).toBe(getInstant(0));
  });

  test('can be corrected after a late stop', () => {
    stopPump(75);

    runner.apply('updateFlowTest', { id: 'test', pumpingMinutes: 60 }, buildContext(80));

    expect(getTest().pumpStoppedAt).toBe(getInstant(60));
  });
});

describe('refusals', () => {
  const measurement = { id: 'new', flowTestId: 'test', phase: 'pumping', elapsedMinutes: 5 };

  test.each([
    [{ levelFt: null }, 'required'],
    [{ levelFt: 59 }, 'above_static_level'],
    [{ levelFt: 241 }, 'below_well_bottom'],
    [{ levelFt: 80, elapsedMinutes: 50 }, 'beyond_timer'],
  ])('a measurement with %o is refused as %s', (fields, code) => {
    const refusal = runner.getRefusal(
      'createFlowMeasurement',
      { ...measurement, ...fields },
      buildContext(5),
    );

    expect(refusal.fieldErrors).toMatchObject([{ code }]);
  });

  test.each([
    [{ staticLevelFt: 101 }, 'below_pumping_level'],
    [{ pumpingMinutes: 59 }, 'before_last_measurement'],
  ])('a change of %o that contradicts a measurement is refused as %s', (fields, code) => {
    logLevel('pumping', 60, 100, 10);
    stopPump(60);

    const refusal = runner.getRefusal(
      'updateFlowTest',
      { id: 'test', ...fields },
      buildContext(70),
    );

    expect(refusal.fieldErrors).toMatchObject([{ code }]);
  });

  test('recovery cannot be logged while the pump runs', () => {
    const input = { ...measurement, phase: 'recovery', levelFt: 80 };

    expect(runner.getRefusal('createFlowMeasurement', input).code).toBe('pump_still_running');
  });

  test('a test cannot finish while the pump runs', () => {
    expect(runner.getRefusal('finishFlowTest', { id: 'test' }).code).toBe('pump_still_running');
  });
});
