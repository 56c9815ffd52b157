/** Few serials, in either case, so that two phones often install the same one in a well. */
function pickSerial({ pickItem, pickInteger }) {
  return `${pickItem(['sn', 'SN'])}-${pickInteger(1, 3)}`;
}

export const customerInputs = {
  createCustomer: ({ createId, pickText }) => ({
    id: createId('customer'),
    name: pickText('Name'),
  }),
  updateCustomer: ({ pickId, pickItem, pickText }) => ({
    id: pickId('customer'),
    [pickItem(['name', 'notes'])]: pickText('Text'),
  }),
  archiveCustomer: ({ pickId }) => ({ id: pickId('customer') }),
  restoreCustomer: ({ pickId }) => ({ id: pickId('customer') }),
  createSite: ({ createId, pickId, pickText }) => ({
    id: createId('site'),
    customerId: pickId('customer'),
    address: pickText('County Road'),
  }),
  updateSite: ({ pickId, pickText }) => ({ id: pickId('site'), accessNotes: pickText('Gate') }),
  createWell: ({ createId, pickId, pickText }) => ({
    id: createId('well'),
    siteId: pickId('site'),
    name: pickText('Well'),
  }),
  updateWell: ({ pickId, pickItem, pickInteger }) => ({
    id: pickId('well'),
    [pickItem(['depthFt', 'staticLevelFt', 'pumpingLevelFt'])]: pickInteger(50, 500),
  }),
  installEquipment: context => ({
    id: context.createId('equipment'),
    wellId: context.pickId('well'),
    type: 'pump',
    serial: pickSerial(context),
  }),
  updateEquipment: context => ({ id: context.pickId('equipment'), serial: pickSerial(context) }),
  pullEquipment: ({ pickId }) => ({ id: pickId('equipment'), jobId: pickId('job') }),
  replaceEquipment: context => ({
    id: context.createId('equipment'),
    replacedId: context.pickId('equipment'),
    jobId: context.pickId('job'),
    type: 'pump',
    serial: pickSerial(context),
  }),
  undoEquipmentPull: ({ pickId }) => ({ id: pickId('equipment') }),
  deleteEquipment: ({ pickId }) => ({ id: pickId('equipment') }),
};
