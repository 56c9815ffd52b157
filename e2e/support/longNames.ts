export const longNames = {
  customer: 'Aaronson-Featherstonehaugh Cattle & Irrigation Cooperative',
  address: '18840 Old San Antonio Stagecoach Road North, Dripping Springs',
  well: 'North pasture irrigation well behind the hay barn',
};

/** Creates a customer, a site and a deep well that have `longNames`. */
export async function createLongNamedWell(member) {
  const customer = await member.create('/customers', {
    name: longNames.customer,
    phone: '(512) 555-0177',
    email: 'accounts.payable@aaronson-cooperative.example',
  });
  const site = await member.create('/sites', {
    customerId: customer.id,
    address: longNames.address,
  });
  const well = await member.create('/wells', {
    siteId: site.id,
    name: longNames.well,
    depthFt: 1420,
    staticLevelFt: 1062.5,
    pumpingLevelFt: 1243.2,
    casingIn: 12.75,
    yieldGpm: 1180,
    drilledYear: 1998,
  });
  return { customer, site, well };
}
