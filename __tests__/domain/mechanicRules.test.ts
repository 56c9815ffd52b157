import { isLoadableLine } from '../../domain/mechanics/loadListRules';
import { mechanicRules } from '../../domain/mechanics/rules';
import { hasPermission } from '../../domain/permissions';
import { createShopRunner, oilChange, serviceEntry, truckFields } from '../../test/mechanics';

test('a technician can mark items as loaded, request parts and report a problem, and nothing more', () => {
  const allowedTypes = Object.keys(mechanicRules).filter(type =>
    hasPermission('tech', mechanicRules[type].permission),
  );

  expect(allowedTypes.sort()).toEqual(['reportTruckProblem', 'requestParts', 'setItemLoaded']);
});

describe('trucks', () => {
  test('two trucks in service cannot share a unit number', () => {
    const error = createShopRunner().getRefusal('createTruck', { id: 'second', ...truckFields });

    expect(error.fieldErrors).toEqual([{ field: 'unitNumber', code: 'unit_number_in_use' }]);
  });

  test('the unit number of a retired truck can be reused', () => {
    const shop = createShopRunner();
    shop.apply('setTruckArchived', { id: 'truck', archived: true });

    expect(shop.getRefusal('createTruck', { id: 'second', ...truckFields })).toBeNull();
  });

  test('a tool check that syncs late does not replace a later one', () => {
    const shop = createShopRunner();
    const buildCheck = status => ({ id: 'truck', results: [{ id: 'tool', status }] });
    shop.apply('addTruckTool', {
      id: 'tool',
      truckId: 'truck',
      name: 'Crimper',
      status: 'present',
    });
    shop.apply('recordToolCheck', buildCheck('missing'));

    shop.apply('recordToolCheck', buildCheck('present'), {
      occurredAt: '2027-01-10T15:00:00.000Z',
    });

    expect(shop.get('truckTool', 'tool').status).toBe('missing');
  });
});

describe('maintenance', () => {
  test.each([
    [84_500, 84_500],
    [70_000, 84_000],
  ])('a service at %d miles leaves the odometer at %d', (odometerMiles, expectedMiles) => {
    const shop = createShopRunner();

    shop.apply('logMaintenance', { ...serviceEntry, odometerMiles });

    expect(shop.get('truck', 'truck').odometerMiles).toBe(expectedMiles);
  });

  test('changing the cost of an entry keeps a corrected odometer', () => {
    const shop = createShopRunner();
    shop.apply('logMaintenance', { ...serviceEntry, odometerMiles: 845_000 });
    shop.apply('updateTruck', { id: 'truck', odometerMiles: 84_500 });

    shop.apply('updateMaintenanceEntry', { id: 'entry', costCents: 9000 });

    expect(shop.get('truck', 'truck').odometerMiles).toBe(84_500);
  });

  test('renaming an interval keeps a corrected odometer', () => {
    const shop = createShopRunner();
    shop.apply('createServiceInterval', { ...oilChange, startMiles: 845_000 });
    shop.apply('updateTruck', { id: 'truck', odometerMiles: 84_500 });

    shop.apply('updateServiceInterval', { id: 'oil', name: 'Oil change' });

    expect(shop.get('truck', 'truck').odometerMiles).toBe(84_500);
  });

  test("raising the reading of an entry advances the truck's odometer", () => {
    const shop = createShopRunner();
    shop.apply('logMaintenance', serviceEntry);

    shop.apply('updateMaintenanceEntry', { id: 'entry', odometerMiles: 85_000 });

    expect(shop.get('truck', 'truck').odometerMiles).toBe(85_000);
  });

  test('a service needs the reading that its interval counts', () => {
    const shop = createShopRunner();
    shop.apply('createServiceInterval', oilChange);

    const error = shop.getRefusal('logMaintenance', {
      ...serviceEntry,
      intervalId: 'oil',
      odometerMiles: null,
    });

    expect(error.fieldErrors).toEqual([{ field: 'odometerMiles', code: 'required' }]);
  });

  test('a service cannot be in the future', () => {
    const error = createShopRunner().getRefusal('logMaintenance', {
      ...serviceEntry,
      date: '2027-01-12',
    });

    expect(error.fieldErrors).toEqual([{ field: 'date', code: 'service_date_in_future' }]);
  });

  test('an interval needs a period', () => {
    const error = createShopRunner().getRefusal('createServiceInterval', {
      ...oilChange,
      everyMiles: null,
    });

    expect(error.fieldErrors).toEqual([{ field: 'everyMiles', code: 'interval_required' }]);
  });
});

describe('load lists', () => {
  const loadList = { id: 'job', truckId: 'truck', jobLineIds: ['line'] };

  function createLoadedShop() {
    const shop = createShopRunner();
    shop.apply('saveLoadList', loadList);
    shop.apply('setItemLoaded', { id: 'line', isLoaded: true });
    return shop;
  }

  test.each([
    ['hr', false],
    ['Hours', false],
    ['horas', false],
    ['Día', false],
    ['ft', true],
    ['', true],
  ])('a line with the unit "%s" is preselected: %s', (unit, isExpected) => {
    expect(isLoadableLine({ unit, unitCents: 100 })).toBe(isExpected);
  });

  test('a discount is not preselected', () => {
    expect(isLoadableLine({ unit: '', unitCents: -5000 })).toBe(false);
  });

  test('making the same list again keeps its loaded items', () => {
    const shop = createLoadedShop();

    shop.apply('saveLoadList', loadList);

    expect(shop.list('loadItem')).toMatchObject([
      { desc: 'Drop pipe', loadedByMemberId: 'member' },
    ]);
  });

  test('a move to another truck marks the items as not loaded', () => {
    const shop = createLoadedShop();
    shop.apply('createTruck', { ...truckFields, id: 'second', unitNumber: '14' });

    shop.apply('saveLoadList', { ...loadList, truckId: 'second' });

    expect(shop.get('loadItem', 'line').loadedByMemberId).toBeNull();
  });

  test('a larger quantity marks the item as not loaded', () => {
    const shop = createLoadedShop();

    shop.apply('updateLoadItem', { id: 'line', qty: 240 });

    expect(shop.get('loadItem', 'line').loadedByMemberId).toBeNull();
  });
});

describe('shop orders', () => {
  const order = {
    id: 'order',
    supplier: 'Hill Country Supply',
    items: [{ desc: 'Oil filter', qty: 2 }],
    truckId: null,
    jobId: null,
    note: '',
  };

  test('an error names the item that has it', () => {
    const items = [...order.items, { desc: 'Oil', qty: 0 }];

    const error = createShopRunner().getRefusal('requestParts', { ...order, items });

    expect(error.fieldErrors).toMatchObject([{ field: 'items.1.qty' }]);
  });

  test('an order cannot be placed without a supplier', () => {
    const shop = createShopRunner();
    shop.apply('requestParts', { ...order, supplier: '' });

    const error = shop.getRefusal('setShopOrderStatus', { id: 'order', status: 'ordered' });

    expect(error.fieldErrors).toEqual([{ field: 'supplier', code: 'required' }]);
  });

  test('a late "ordered" does not undo "received"', () => {
    const shop = createShopRunner();
    shop.apply('requestParts', order);
    shop.apply('setShopOrderStatus', { id: 'order', status: 'received' });

    const error = shop.getRefusal('setShopOrderStatus', { id: 'order', status: 'ordered' });

    expect(error.code).toBe('order_status_conflict');
  });
});
