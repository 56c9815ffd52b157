import { gzipSync } from 'node:zlib';
import { deeplyNestedJson } from './invalidValues';

/** It is above every limit once inflated, and costs the test no time to send. */
const oversizedGzip = gzipSync(Buffer.alloc(6_000_000, ' '));

const partHeader = '--end\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n';
const multipartType = 'multipart/form-data; boundary=end';

function listTransportFaults(type) {
  return [
    { label: 'an oversized body', type, encoding: 'gzip', content: oversizedGzip },
    { label: 'corrupt gzip', type, encoding: 'gzip', content: '{}' },
    { label: 'an unknown encoding', type, encoding: 'rot13', content: '{}' },
    { label: 'an unknown charset', type: `${type}; charset=ebcdic`, content: '{}' },
    { label: 'the wrong content type', type: 'text/plain', content: '{}' },
  ];
}

const jsonType = 'application/json';

export const invalidJsonBodies = [
  ...listTransportFaults(jsonType),
  { label: 'truncated JSON', type: jsonType, content: '{"name":' },
  { label: 'invalid UTF-8', type: jsonType, content: Buffer.from([0x7b, 0xff, 0xfe, 0x7d]) },
  { label: 'deep nesting', type: jsonType, content: `{"id":${deeplyNestedJson}}` },
];

const formType = 'application/x-www-form-urlencoded';

export const invalidFormBodies = [
  ...listTransportFaults(formType),
  { label: 'too many fields', type: formType, content: 'a=1&'.repeat(5000) },
  { label: 'deep nesting', type: formType, content: `name${'[a]'.repeat(20_000)}=1` },
];

export const invalidMultipartBodies = [
  { label: 'JSON', type: jsonType, content: '{}' },
  { label: 'no boundary', type: 'multipart/form-data', content: `${partHeader}a\r\n--end--` },
  { label: 'no part', type: multipartType, content: '--end--' },
  { label: 'a truncated part', type: multipartType, content: `${partHeader}abc` },
  {
    label: 'a broken part header',
    type: multipartType,
    content: '--end\r\n\0:\r\n\r\n\r\n--end--',
  },
  { label: 'an empty file', type: multipartType, content: `${partHeader}\r\n--end--` },
  { label: 'a file of NULs', type: multipartType, content: `${partHeader}\0\0\0\0\r\n--end--` },
  {
    label: 'two files',
    type: multipartType,
    content: `${partHeader}a\r\n${partHeader}b\r\n--end--`,
  },
  {
    label: 'an oversized file',
    type: multipartType,
    content: `${partHeader}${'a'.repeat(26_000_000)}\r\n--end--`,
  },
];

/** Sends `content` byte for byte. */
export function sendRawBody(request, { type, encoding = 'identity', content }) {
  return request
    .set({ 'Content-Type': type, 'Content-Encoding': encoding })
    .serialize(body => body)
    .send(content);
}
