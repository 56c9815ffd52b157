import { shopOrderStatuses } from '../../domain/mechanics/records';

export const mechanicInputs = {
  createTruck: ({ createId, pickInteger, now }) => ({
    id: createId('truck'),
    unitNumber: `${now.slice(0, 10)}-${pickInteger(1, 30)}`,
    description: 'Pump hoist',
    crewId: null,
    odometerMiles: null,
    engineHours: null,
  }),
  updateTruck: ({ pickId, pickInteger }) => ({
    id: pickId('truck'),
    odometerMiles: pickInteger(1, 200_000),
  }),
  reportTruckProblem: ({ createId, pickId, pickText }) => ({
    id: createId('truckProblem'),
    truckId: pickId('truck'),
    description: pickText('Leak'),
  }),
  resolveTruckProblem: ({ pickId }) => ({ id: pickId('truckProblem') }),
  addTruckTool: ({ createId, pickId, pickText }) => ({
    id: createId('truckTool'),
    truckId: pickId('truck'),
    name: pickText('Wrench'),
    status: 'present',
  }),
  deleteTruckTool: ({ pickId }) => ({ id: pickId('truckTool') }),
  recordToolCheck({ pickRecord, pickItem }) {
    const { id, truckId } = pickRecord('truckTool');
    return { id: truckId, results: [{ id, status: pickItem(['present', 'missing']) }] };
  },
  requestParts: ({ createId, pickId, pickText }) => ({
    id: createId('shopOrder'),
    supplier: 'Hill Country Supply',
    items: [{ desc: pickText('Filter'), qty: 2 }],
    truckId: pickId('truck'),
    jobId: null,
    note: '',
  }),
  setShopOrderStatus: ({ pickId, pickItem }) => ({
    id: pickId('shopOrder'),
    status: pickItem(shopOrderStatuses),
  }),
};
