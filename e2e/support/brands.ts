import { expect } from './fixtures';

const purchaseUrl = '**/dev/store/accounts/*/purchases/*';

/** An owner whose plan brand is Pedrollo, so that Grundfos needs a subscription. */
export async function createOwnerWithPlanBrand(backend) {
  const owner = await backend.createOwner();
  await owner.call('PUT', '/plan-brand', { brand: 'Pedrollo' });
  return owner;
}

/** Buys in the sandbox store without the app, and returns the receipt. */
export async function purchaseInStore(phone, member, productId) {
  const url = `/dev/store/accounts/${member.account.userId}/purchases/${productId}`;
  return (await (await phone.page.request.post(url)).json()).receipt;
}

/** Makes the sandbox store answer each purchase with `result`, which can be a promise. */
export function setPurchaseResult(phone, result) {
  return phone.page.route(purchaseUrl, async route => route.fulfill({ json: await result }));
}

export async function openPumpBrands(phone) {
  await phone.openTab('More');
  await phone.tap(/Pump brands/);
}

export async function sizeHouseWell(phone) {
  await phone.openTab('More');
  await phone.tap(/Size a pump/);
  await phone.fill({
    Flow: '10',
    'Pumping level': '120',
    'Rise to tank': '15',
    Pressure: '50',
    'Pipe length': '300',
  });
}

/** Erases all that the app has stored, as deleting it does. */
export async function wipeAppStorage(phone) {
  const { page } = phone;
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
  await expect(phone.getButton('Sign in')).toBeVisible();
}

export async function signInOnPhone(phone, backend, member) {
  await phone.fill({ Email: member.account.email, Password: member.password });
  await phone.tap('Sign in');
  await phone.fill({ '6-digit code': await backend.readCode(member.smsPhone) });
  await phone.tap('Verify');
}
