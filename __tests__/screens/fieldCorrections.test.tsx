import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { openCorrection, openRejection } from '../../test/corrections';
import { fillFields, pressButton } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

const color = '#1583B0';

/** `buildInput` returns the rejected input without `field`, which the editor shows as `label`. */
const cases = [
  { type: 'createCustomer', recordType: 'customer', field: 'name', label: 'Name' },
  {
    type: 'updateCustomer',
    recordType: 'customer',
    field: 'name',
    label: 'Name',
    buildInput: ({ customerId }) => ({ id: customerId }),
  },
  {
    type: 'createSite',
    recordType: 'site',
    field: 'address',
    label: 'Address',
    buildInput: ({ customerId }) => ({ customerId }),
  },
  {
    type: 'updateSite',
    recordType: 'site',
    field: 'address',
    label: 'Address',
    buildInput: ({ siteId }) => ({ id: siteId }),
  },
  {
    type: 'createWell',
    recordType: 'well',
    field: 'name',
    label: 'Well name',
    buildInput: ({ siteId }) => ({ siteId }),
  },
  {
    type: 'createCrew',
    recordType: 'crew',
    field: 'name',
    label: 'Name',
    buildInput: () => ({ color }),
  },
  {
    type: 'updateCrew',
    recordType: 'crew',
    field: 'name',
    label: 'Name',
    buildInput: ({ crewId }) => ({ id: crewId }),
  },
  {
    type: 'createJob',
    recordType: 'job',
    field: 'title',
    label: 'Problem',
    buildInput: ({ siteId }) => ({ siteId }),
  },
  {
    type: 'convertServiceRequest',
    recordType: 'job',
    field: 'title',
    label: 'Problem',
    buildInput: ({ siteId, requestId }) => ({ siteId, requestId }),
  },
  {
    type: 'updateJob',
    recordType: 'job',
    field: 'title',
    label: 'Problem',
    buildInput: ({ jobId }) => ({ id: jobId }),
  },
  {
    type: 'updateEquipment',
    recordType: 'equipment',
    field: 'model',
    label: 'Model',
    buildInput: ({ equipmentId }) => ({ id: equipmentId }),
  },
];

function seedRecords(server) {
  const { customerId, siteId, wellId } = seedWell(server);
  return {
    customerId,
    siteId,
    crewId: applyOnServer(server, 'createCrew', { name: 'Crew 1', color }),
    jobId: applyOnServer(server, 'createJob', { siteId, title: 'No water' }),
    requestId: applyOnServer(server, 'createServiceRequest', { customerId, message: 'Dry taps' }),
    equipmentId: applyOnServer(server, 'installEquipment', { wellId, type: 'tank', serial: 'T1' }),
  };
}

test.each(cases)(
  'a rejected $type reopens with its input, and saves under the same ID',
  async ({ type, recordType, field, label, buildInput }) => {
    const server = await startApiServer();
    const ids = seedRecords(server);
    const input = { id: randomUUID(), ...buildInput?.(ids), [field]: 'Rejected text' };
    await openCorrection(server, { type, input });

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Rejected text');
    await fillFields({ [label]: 'Corrected text' });
    await pressButton(/^(Save|Book job)$/);

    await waitFor(() =>
      expect(listOnServer(server, recordType)).toContainEqual(
        expect.objectContaining({ id: input.id, [field]: 'Corrected text' }),
      ),
    );
  },
);

test('a rejected change to a job links to that job', async () => {
  const server = await startApiServer();
  const { jobId } = seedRecords(server);
  applyOnServer(server, 'cancelJob', { id: jobId });
  await openRejection(server, { type: 'startJob', input: { id: jobId } });

  await pressButton('Open job');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
