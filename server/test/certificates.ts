import { generateKeyPairSync, sign } from 'node:crypto';

// node:crypto reads X.509 certificates and cannot write them, so these are encoded in DER here.

function encodeDer(tag, ...parts) {
  const content = Buffer.concat(parts.map(part => Buffer.from(part)));
  const { length } = content;
  const lengthBytes = length < 256 ? [length] : [length >> 8, length & 0xff];
  const lengthPrefix = length < 128 ? [] : [0x80 + lengthBytes.length];
  return Buffer.concat([Buffer.from([tag, ...lengthPrefix, ...lengthBytes]), content]);
}

const encodeSequence = (...parts) => encodeDer(0x30, ...parts);
const encodeOid = hex => encodeDer(0x06, Buffer.from(hex, 'hex'));
const encodeYear = year => encodeDer(0x18, `${year}0101000000Z`);

const oids = { commonName: '550403', basicConstraints: '551d13', ecdsaSha256: '2a8648ce3d040302' };

function encodeName(name) {
  const attribute = encodeSequence(encodeOid(oids.commonName), encodeDer(0x0c, name));
  return encodeSequence(encodeDer(0x31, attribute));
}

function encodeExtension(oid, value) {
  return encodeSequence(encodeOid(oid), encodeDer(0x04, value));
}

/** A P-256 certificate, self-signed without an `issuer`. `markerOid` adds an empty extension. */
export function generateCertificate(name, options = {}) {
  const { issuer, isAuthority = false, markerOid, expiryYear = 2100 } = options;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const algorithm = encodeSequence(encodeOid(oids.ecdsaSha256));
  const constraints = encodeSequence(isAuthority ? encodeDer(0x01, [0xff]) : []);
  const extensions = encodeSequence(
    encodeExtension(oids.basicConstraints, constraints),
    markerOid ? encodeExtension(markerOid, encodeDer(0x05)) : [],
  );
  const version3 = encodeDer(0xa0, encodeDer(0x02, [2]));
  const serialNumber = encodeDer(0x02, [1]);
  const body = encodeSequence(
    version3,
    serialNumber,
    algorithm,
    encodeName(issuer?.name ?? name),
    encodeSequence(encodeYear(2020), encodeYear(expiryYear)),
    encodeName(name),
    publicKey.export({ format: 'der', type: 'spki' }),
    encodeDer(0xa3, extensions),
  );
  const signature = sign('sha256', body, issuer?.privateKey ?? privateKey);
  const certificate = encodeSequence(body, algorithm, encodeDer(0x03, [0], signature));
  return { name, privateKey, base64: certificate.toString('base64') };
}
