import { randomUUID } from 'node:crypto';
import {
  buildOrder,
  buildTruck,
  buildTruckChild,
  createInterval,
  createLoadList,
  createTruck,
  intervalFields,
  logMaintenance,
  maintenanceFields,
  setMechanicsAddOn,
} from '../mechanics';
import { postRecord } from '../records';

const toolFields = { name: 'Pipe elevator', status: 'present' };
const problemFields = { description: 'Brakes pull left' };

const createTool = async owner =>
  postRecord(owner, '/truck-tools', await buildTruckChild(owner, toolFields));
const createProblem = async owner =>
  postRecord(owner, '/truck-problems', await buildTruckChild(owner, problemFields));
const createOrder = owner => postRecord(owner, '/shop-orders', buildOrder());
const createList = async owner => ({ id: (await createLoadList(owner)).jobId });
const createItem = async owner => ({ id: (await createLoadList(owner)).itemId });

const addressRecord = (createRecord, body?) => async owner => ({
  params: { id: (await createRecord(owner)).id },
  body,
});
const prepareList = createRecord => async owner => {
  await createRecord(owner);
  return {};
};
const prepareTruckChild = fields => async owner => ({ body: await buildTruckChild(owner, fields) });

const examples = {
  listTrucks: prepareList(createTruck),
  getTruck: addressRecord(createTruck),
  createTruck: async () => ({ body: buildTruck() }),
  updateTruck: addressRecord(createTruck, { odometerMiles: 85_000 }),
  setTruckArchived: addressRecord(createTruck, { archived: true }),
  reportTruckProblem: prepareTruckChild(problemFields),
  resolveTruckProblem: addressRecord(createProblem),
  addTruckTool: prepareTruckChild(toolFields),
  updateTruckTool: addressRecord(createTool, { status: 'missing' }),
  deleteTruckTool: addressRecord(createTool),
  recordToolCheck: async owner => {
    const { id, truckId } = await createTool(owner);
    return { params: { id: truckId }, body: { results: [{ id, status: 'missing' }] } };
  },
  listMaintenanceEntries: prepareList(logMaintenance),
  getMaintenanceEntry: addressRecord(logMaintenance),
  createServiceInterval: prepareTruckChild(intervalFields),
  updateServiceInterval: addressRecord(createInterval, { everyMonths: 6 }),
  deleteServiceInterval: addressRecord(createInterval),
  logMaintenance: prepareTruckChild(maintenanceFields),
  updateMaintenanceEntry: addressRecord(logMaintenance, { costCents: 10_500 }),
  deleteMaintenanceEntry: addressRecord(logMaintenance),
  listLoadItems: prepareList(createItem),
  getLoadItem: addressRecord(createItem),
  saveLoadList: addressRecord(createList, { truckId: null, jobLineIds: [] }),
  deleteLoadList: addressRecord(createList),
  addLoadItem: async owner => {
    const { jobId } = await createLoadList(owner);
    return { body: { id: randomUUID(), jobId, desc: 'Splice kit', qty: 1, unit: '' } };
  },
  updateLoadItem: addressRecord(createItem, { qty: 220 }),
  deleteLoadItem: addressRecord(createItem),
  setItemLoaded: addressRecord(createItem, { isLoaded: true }),
  listShopOrders: prepareList(createOrder),
  getShopOrder: addressRecord(createOrder),
  requestParts: async owner => ({
    body: { ...buildOrder(), truckId: (await createTruck(owner)).id },
  }),
  updateShopOrder: addressRecord(createOrder, { note: 'Will call' }),
  setShopOrderStatus: addressRecord(createOrder, { status: 'ordered' }),
};

const enableAddOnBefore = prepareExample => async (owner, server) => {
  await setMechanicsAddOn(server, owner, true);
  return prepareExample(owner);
};

export default Object.fromEntries(
  Object.entries(examples).map(([operationId, example]) => [
    operationId,
    enableAddOnBefore(example),
  ]),
);
