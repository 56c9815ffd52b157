import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createOwner } from '../../../test/members';
import { createImage } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);

function uploadFile(id, content) {
  return owner.api.put(`/files/${id}`).attach('file', content, 'photo.jpg');
}

async function downloadMetadata(id) {
  return sharp((await owner.api.get(`/files/${id}`).expect(200)).body).metadata();
}

test('an upload loses its EXIF metadata', async () => {
  const id = randomUUID();
  const photo = await createImage()
    .withExif({ IFD0: { Make: 'Test camera' } })
    .jpeg()
    .toBuffer();

  await uploadFile(id, photo).expect(204);

  expect((await downloadMetadata(id)).exif).toBeUndefined();
});

test('an upload is turned upright', async () => {
  const id = randomUUID();
  const photo = await createImage({ width: 40, height: 20 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await uploadFile(id, photo).expect(204);

  expect(await downloadMetadata(id)).toMatchObject({ width: 20, height: 40 });
});

test('a repeated upload keeps the first content', async () => {
  const id = randomUUID();
  await uploadFile(id, await createImage({ width: 40 }).jpeg().toBuffer());

  await uploadFile(id, await createImage({ width: 80 }).jpeg().toBuffer()).expect(204);

  expect((await downloadMetadata(id)).width).toBe(40);
});

test.each([
  ['text', 'not an image'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s answers 415', async (_format, content) => {
  const response = await uploadFile(randomUUID(), Buffer.from(content));

  expect([response.status, response.body.code]).toEqual([415, 'unsupported_image']);
});

test('a file over 10 MB answers 413', async () => {
  const response = await uploadFile(randomUUID(), Buffer.alloc(10_000_001));

  expect([response.status, response.body.code]).toEqual([413, 'too_large']);
});
