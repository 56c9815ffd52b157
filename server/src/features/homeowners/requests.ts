import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import { requireConnectedCompany } from '@domain/homeowners/rules';
import { buildServiceRequest, type NewServiceRequestInput } from '@domain/jobs/serviceRequestRules';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import type { FileContent } from '../../http/operation';
import { runCompanyWrite, runRuleSteps } from '../../records/companyWrite';
import type { Services } from '../../services';
import { consumeAttempt } from '../auth/attemptLimits';
import { normalizeImage } from '../files/images';
import { loadFile, saveFile } from '../files/service';
import type { Homeowner } from './sessions';

function hasErrorCode(error: unknown, code: DomainError['code']): boolean {
  return error instanceof DomainError && error.code === code;
}

/** Stores nothing unless every upload is an image. Returns the file IDs. */
async function savePhotos(
  services: Services,
  companyId: string,
  uploads: Buffer[],
): Promise<string[]> {
  const images = await Promise.all(uploads.map(normalizeImage));
  return Promise.all(
    images.map(async image => {
      const fileId = randomUUID();
      await saveFile(services, { companyId, memberId: null }, fileId, image);
      return fileId;
    }),
  );
}

async function saveRequest(
  services: Services,
  homeowner: Homeowner,
  input: NewServiceRequestInput,
  uploads: Buffer[],
): Promise<void> {
  const { companyId, customerId } = homeowner;
  const now = new Date().toISOString();
  // A first run outside the lock keeps a refused form from using an attempt or storing photos.
  await runRuleSteps(homeowner, requireConnectedCompany(companyId));
  await runRuleSteps(homeowner, buildServiceRequest(input, now));
  await consumeAttempt(services, 'serviceRequest', `${companyId}:${customerId}`).catch(error => {
    throw hasErrorCode(error, 'too_many_attempts') ? new DomainError('too_many_requests') : error;
  });
  const fileIds = await savePhotos(services, companyId, uploads);
  await runCompanyWrite(services.database, companyId, async write => {
    const request = await runRuleSteps(write, buildServiceRequest(input, now));
    await write.saveChanges([
      putRecord('serviceRequest', request),
      ...fileIds.map((fileId, order) =>
        putRecord('requestPhoto', { id: randomUUID(), requestId: request.id, fileId, order }),
      ),
    ]);
  });
}

/** `fields.id` comes with the form, so a form that is sent twice makes one request. */
export async function sendRequest(
  services: Services,
  homeowner: Homeowner,
  fields: Omit<NewServiceRequestInput, 'customerId'>,
  uploads: Buffer[],
): Promise<void> {
  const input = { ...fields, customerId: homeowner.customerId };
  try {
    await saveRequest(services, homeowner, input, uploads);
  } catch (error) {
    if (!hasErrorCode(error, 'already_exists')) {
      throw error;
    }
  }
}

export async function loadRequestPhoto(
  services: Services,
  homeowner: Homeowner,
  photoId: string,
): Promise<FileContent> {
  const photo = await runRuleSteps(homeowner, requireRecord('requestPhoto', photoId));
  const request = await runRuleSteps(homeowner, requireRecord('serviceRequest', photo.requestId));
  if (request.customerId !== homeowner.customerId) {
    throw new DomainError('not_found');
  }
  return loadFile(services, homeowner.companyId, photo.fileId);
}
