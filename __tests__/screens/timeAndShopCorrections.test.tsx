import { waitFor } from '@testing-library/react-native';
import { putRecord } from '../../domain/records';
import { openCorrection } from '../../test/corrections';
import { oilChange, serviceEntry, truckFields } from '../../test/mechanics';
import { pressButton } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

const date = '2026-03-02';
const shift = { inAt: `${date}T13:00:00.000Z`, outAt: `${date}T21:00:00.000Z`, note: 'Missed' };
const pieceKind = { name: 'Drop pipe set', unit: 'ft', rateCents: 25 };
const pieceEntry = { jobId: 'job', kindId: 'kind', memberId: 'tech', date, qty: 240 };
const maintenanceEntry = { ...serviceEntry, date, costCents: 12_550 };
const tool = { truckId: 'truck', name: 'Crimper', status: 'missing' };
const loadItem = { jobId: 'job', desc: 'Drop pipe', qty: 200, unit: 'ft' };
const order = {
  supplier: 'Acme Supply',
  items: [{ desc: 'Oil filter', qty: 2 }],
  truckId: 'truck',
  jobId: 'job',
  note: 'By Friday',
};

/** One record of each type that the editors under test can change. */
function seedCompany(server) {
  const [company] = listOnServer(server, 'company');
  server.company.saveChanges([
    putRecord('company', { ...company, plan: { ...company.plan, mechanics: true } }),
    putRecord('member', { id: 'tech', name: 'Cody Marsh', role: 'tech', active: true }),
  ]);
  const { siteId, wellId } = seedWell(server);
  const inputsByType = {
    createJob: { id: 'job', siteId, wellId, title: 'No water' },
    addShift: { ...shift, id: 'shift', memberId: 'tech' },
    createPieceKind: { ...pieceKind, id: 'kind' },
    logPieceWork: { ...pieceEntry, id: 'piece' },
    createTruck: { ...truckFields, id: 'truck' },
    createServiceInterval: { ...oilChange, startDate: date },
    logMaintenance: maintenanceEntry,
    addTruckTool: { ...tool, id: 'tool' },
    saveLoadList: { id: 'job', truckId: null, jobLineIds: [] },
    addLoadItem: { ...loadItem, id: 'item' },
    requestParts: { ...order, id: 'order' },
  };
  Object.entries(inputsByType).forEach(([type, input]) => applyOnServer(server, type, input));
}

function recordPushedMutations(server) {
  const mutations = [];
  server.handlers.pushMutations = ({ actor, body }) => {
    mutations.push(...body.mutations);
    return server.company.push(actor, body);
  };
  return mutations;
}

test.each(
  [
    [
      'addShift',
      {
        ...shift,
        id: 'new',
        memberId: 'tech',
        inAt: `${date}T22:00:00.000Z`,
        outAt: '2026-03-03T07:00:00.000Z',
      },
    ],
    ['editShift', { id: 'shift', outAt: `${date}T22:30:00.000Z`, note: 'Stayed late' }],
    ['logPieceWork', { ...pieceEntry, id: 'new' }],
    ['editPieceEntry', { id: 'piece', qty: 260, note: 'Miscounted' }],
    ['createPieceKind', { ...pieceKind, id: 'new' }],
    ['updatePieceKind', { id: 'kind', rateCents: 30 }],
    ['createTruck', { ...truckFields, id: 'new', unitNumber: '14' }],
    ['updateTruck', { id: 'truck', odometerMiles: 90_000 }],
    [
      'reportTruckProblem',
      { id: 'new', truckId: 'truck', description: 'Flat tire' },
      'Send to the shop',
    ],
    ['createServiceInterval', { ...oilChange, id: 'new', startDate: date }],
    ['updateServiceInterval', { id: 'oil', everyMiles: 6000 }],
    ['logMaintenance', { ...maintenanceEntry, id: 'new' }],
    ['updateMaintenanceEntry', { id: 'entry', costCents: 9900 }],
    ['addTruckTool', { ...tool, id: 'new', name: 'Pipe wrench' }],
    ['updateTruckTool', { id: 'tool', name: 'Large crimper' }],
    ['saveLoadList', { id: 'job', truckId: 'truck', jobLineIds: [] }],
    ['addLoadItem', { ...loadItem, id: 'new' }],
    ['updateLoadItem', { id: 'item', qty: 220 }],
    ['requestParts', { ...order, id: 'new' }, 'Send request'],
    ['updateShopOrder', { id: 'order', items: [{ desc: 'Air filter', qty: 1 }] }],
    ['updateProfile', { name: 'Olive Dalton' }],
    ['sendFeedback', { id: 'new', message: 'Larger buttons, please', photoFileIds: [] }, 'Send'],
    ['updateCompany', { licenseNo: '59214' }],
    ['updateQuoteDefaults', { taxRate: 8.25 }],
  ].map(([type, input, submitTitle = 'Save']) => ({ type, input, submitTitle })),
)('the editor of a rejected $type keeps what was typed', async ({ type, input, submitTitle }) => {
  const server = await startApiServer();
  seedCompany(server);
  const pushedMutations = recordPushedMutations(server);
  await openCorrection(server, { type, input });

  await pressButton(submitTitle);

  await waitFor(() => expect(pushedMutations).toMatchObject([{ type, input }]));
});
