import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { SignJWT } from 'jose';
import { generateCertificate } from './certificates';

export const appId = 'com.wellhead.app';
export const dayMs = 24 * 60 * 60 * 1000;

/** Signs transactions as the App Store does, under a root that is generated here. */
export function createTestAppStore({ intermediateOptions = {}, leafOptions = {} } = {}) {
  const root = generateCertificate('Test root', { isAuthority: true });
  const intermediate = generateCertificate('Test intermediate', {
    issuer: root,
    isAuthority: true,
    markerOid: '2a864886f76364060201',
    ...intermediateOptions,
  });
  const leaf = generateCertificate('Test leaf', {
    issuer: intermediate,
    markerOid: '2a864886f76364060b01',
    ...leafOptions,
  });
  return {
    rootCertificate: root.base64,
    signReceipt: (fields = {}) =>
      new SignJWT({
        transactionId: randomUUID(),
        bundleId: appId,
        productId: 'curves.grundfos',
        environment: 'Production',
        signedDate: Date.now(),
        expiresDate: Date.now() + 30 * dayMs,
        ...fields,
      })
        .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
        .sign(leaf.privateKey),
  };
}

/** Signs purchases as Google Play does, with a key that is generated here. */
export function createTestGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    signReceipt(fields = {}) {
      const json = Buffer.from(
        JSON.stringify({
          packageName: appId,
          productId: 'curves.grundfos',
          purchaseToken: randomUUID(),
          purchaseState: 0,
          purchaseTime: Date.now(),
          ...fields,
        }),
      );
      return `${json.toString('base64')}.${sign('RSA-SHA1', json, privateKey).toString('base64')}`;
    },
  };
}
