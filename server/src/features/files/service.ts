import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import type { FileContent } from '../../http/operation';
import type { Services } from '../../services';
import { normalizeImage } from './images';

interface Uploader {
  companyId: string;
  /** `null` for a homeowner. */
  memberId: string | null;
}

/** A file never changes: a second upload of the same `id` is a retry, and keeps the first. */
export async function saveFile(
  { database, gateways }: Services,
  { companyId, memberId }: Uploader,
  id: string,
  { contentType, content }: FileContent,
): Promise<void> {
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

export async function saveImage(
  services: Services,
  uploader: Uploader,
  id: string,
  upload: Buffer,
): Promise<void> {
  await saveFile(services, uploader, id, await normalizeImage(upload));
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
