import { describe, expect, test } from 'vitest';
import { createTestAppStore, createTestGooglePlay, dayMs } from '../../../test/receipts';
import { parseConfig } from '../../config';
import { createGateways } from '../gateways';

function createVerifiers(storeSettings) {
  const config = parseConfig({
    DATABASE_URL: 'postgresql://127.0.0.1/unused',
    FILES_DIRECTORY: 'unused',
    PUBLIC_URL: 'https://wellhead.example',
    SECRET_KEY: '0'.repeat(64),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@wellhead.example',
    OPERATOR_EMAIL: 'operator@wellhead.example',
    ...storeSettings,
  });
  return createGateways(config).receiptVerifiers;
}

test('no store has a verifier until the operator configures it', () => {
  expect(createVerifiers({})).toEqual({ appStore: null, googlePlay: null, sandbox: null });
});

test.each(['APP_STORE_ROOT_CERTIFICATE', 'GOOGLE_PLAY_PUBLIC_KEY'])(
  'a malformed %s stops the server from starting',
  name => {
    expect(() => createVerifiers({ [name]: 'not a key' })).toThrow(name);
  },
);

describe('the App Store verifier', () => {
  const appStore = createTestAppStore();

  function verifyReceipt(receipt, { rootCertificate } = appStore) {
    const verifiers = createVerifiers({ APP_STORE_ROOT_CERTIFICATE: rootCertificate });
    return verifiers.appStore.verifyReceipt(receipt);
  }

  test('reads the user and the expiry from the signed transaction', async () => {
    const expiresDate = Date.parse('2030-02-10T15:00:00Z');
    const receipt = await appStore.signReceipt({ appAccountToken: 'ABC', expiresDate });

    const purchase = await verifyReceipt(receipt);

    expect(purchase).toMatchObject({ userId: 'abc', expiresAt: new Date(expiresDate) });
  });

  test('refuses a chain under another root with the same name', async () => {
    const receipt = await createTestAppStore().signReceipt();

    await expect(verifyReceipt(receipt)).rejects.toThrow('configured root');
  });

  test('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = (await appStore.signReceipt()).split('.');
    const [, payload] = (await appStore.signReceipt({ productId: 'curves.pedrollo' })).split('.');

    await expect(verifyReceipt(`${header}.${payload}.${signature}`)).rejects.toThrow('signature');
  });

  test.each([
    ['a leaf for another purpose', { leafOptions: { markerOid: null } }, 'extensions'],
    ['an unmarked intermediate', { intermediateOptions: { markerOid: null } }, 'extensions'],
    ['an issuer that is no authority', { intermediateOptions: { isAuthority: false } }, 'root'],
    ['an expired leaf', { leafOptions: { expiryYear: 2021 } }, 'not valid at'],
  ])('refuses %s under the trusted root', async (_title, options, expectedReason) => {
    const store = createTestAppStore(options);

    await expect(verifyReceipt(await store.signReceipt(), store)).rejects.toThrow(expectedReason);
  });

  test("refuses another app's transaction", async () => {
    const receipt = await appStore.signReceipt({ bundleId: 'com.example.other' });

    await expect(verifyReceipt(receipt)).rejects.toThrow('bundleId');
  });

  test('refuses a sandbox transaction by default', async () => {
    const receipt = await appStore.signReceipt({ environment: 'Sandbox' });

    await expect(verifyReceipt(receipt)).rejects.toMatchObject({ code: 'receipt_sandbox' });
  });
});

describe('the Google Play verifier', () => {
  const googlePlay = createTestGooglePlay();
  const { verifyReceipt } = createVerifiers({
    GOOGLE_PLAY_PUBLIC_KEY: googlePlay.publicKey,
  }).googlePlay;

  test('reads the user from the signed purchase', async () => {
    const purchase = await verifyReceipt(googlePlay.signReceipt({ obfuscatedAccountId: 'abc' }));

    expect(purchase.userId).toBe('abc');
  });

  test('ends a renewed purchase with its current monthly period', async () => {
    const purchaseTime = Date.now() - 100 * dayMs;

    const { expiresAt } = await verifyReceipt(googlePlay.signReceipt({ purchaseTime }));

    expect(expiresAt - purchaseTime).toBeGreaterThanOrEqual(118 * dayMs);
    expect(expiresAt - purchaseTime).toBeLessThanOrEqual(123 * dayMs);
  });

  test('refuses a purchase signed with another key', async () => {
    await expect(verifyReceipt(createTestGooglePlay().signReceipt())).rejects.toThrow('signature');
  });

  test.each([
    ['packageName', 'com.example.other'],
    ['purchaseState', 4],
  ])('refuses a purchase whose %s is %s', async (field, value) => {
    await expect(verifyReceipt(googlePlay.signReceipt({ [field]: value }))).rejects.toThrow(field);
  });
});
