import type { Company } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import type { Response } from 'express';
import type { Services } from '../../services';
import { loadFile } from './service';

/** Responds with the logo of `company`, or throws `not_found` when it has none. */
export async function sendLogo(
  services: Services,
  response: Response,
  { id, logoFileId }: Company,
  cacheControl: string,
): Promise<void> {
  if (logoFileId === null) {
    throw new DomainError('not_found');
  }
  const { contentType, content } = await loadFile(services, id, logoFileId);
  response.type(contentType).set('Cache-Control', cacheControl).send(content);
}
