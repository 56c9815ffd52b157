import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import type { FileContent } from '../../http/operation';
import type { Services } from '../../services';
import { normalizeImage } from './images';

/** A file never changes: a second upload of the same `id` is a retry, and keeps the first. */
export async function saveImage(
  { database, gateways }: Services,
  { companyId, memberId }: Actor,
  id: string,
  upload: Buffer,
): Promise<void> {
  const { contentType, content } = await normalizeImage(upload);
  const storageKey = `${companyId}/${randomUUID()}`;
  await gateways.files.saveFile(storageKey, content);
  const insertedRow = await database
    .insertInto('files')
    .values({ companyId, id, memberId, storageKey, contentType, byteCount: content.length })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    await gateways.files.deleteFile(storageKey);
  }
}

export async function loadFile(
  { database, gateways }: Services,
  companyId: string,
  id: string,
): Promise<FileContent> {
  const { storageKey, contentType } = await database
    .selectFrom('files')
    .select(['storageKey', 'contentType'])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));
  return { contentType, content: await gateways.files.loadFile(storageKey) };
}
