import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import { maxRequestPhotoCount } from '@domain/homeowners/requestProgress';
import { maxLengths } from '@domain/validation';
import { Router, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { idSchema, parseInput, textSchema } from '../../http/schemas';
import { reportRefusal } from '../../pages/errorPage';
import { sendPage } from '../../pages/sendPage';
import type { Services } from '../../services';
import { maxUploadBytes } from '../files/images';
import { loadCustomerRecords } from './customerRecords';
import { loadRequestPage } from './homePages';
import { getCompany, getHomeowner, parsePathId } from './pageContext';
import { loadRequestPhoto, sendRequest } from './requests';
import { summarizeWell } from './summaries';

const requestFormSchema = z.object({
  id: idSchema,
  wellId: idSchema.optional(),
  message: textSchema,
  isNoWater: z.stringbool().default(false),
});

const parseMultipart = multer({
  limits: { fileSize: maxUploadBytes, files: maxRequestPhotoCount, fields: 10, fieldSize: 100_000 },
}).array('photos');

function toUploadRefusal({ code }: { code?: string }): DomainError {
  const field = 'photos';
  if (code === 'LIMIT_FILE_SIZE') {
    const limit = maxUploadBytes / 1_000_000;
    return new DomainError('invalid_input', [{ field, code: 'photo_too_large', limit }]);
  }
  if (code === 'LIMIT_FILE_COUNT') {
    const limit = maxRequestPhotoCount;
    return new DomainError('invalid_input', [{ field, code: 'too_many_photos', limit }]);
  }
  return new DomainError('malformed_request');
}

/** The photos are the form's last field, so what was typed has been parsed when they are refused. */
export const parseRequestForm: RequestHandler = (request, response, next) => {
  parseMultipart(request, response, error => {
    response.locals.uploadRefusal = error && toUploadRefusal(error);
    next();
  });
};

async function sendRequestForm(response: Response, form: object): Promise<void> {
  const records = await loadCustomerRecords(getHomeowner(response), getCompany(response));
  sendPage(response, 'home/newRequest', {
    ...form,
    wells: records.wells.map(well => ({ ...summarizeWell(well, records), id: well.id })),
    maxMessageLength: maxLengths.notes,
    maxRequestPhotoCount,
  });
}

export function createRequestRouter(services: Services): Router {
  return Router()
    .get('/requests/new', (request, response) =>
      sendRequestForm(response, { id: randomUUID(), wellId: request.query.wellId }),
    )
    .post('/requests', async (request, response) => {
      const form = parseInput(requestFormSchema, request.body);
      const uploads = Array.isArray(request.files) ? request.files.map(file => file.buffer) : [];
      try {
        if (response.locals.uploadRefusal) {
          throw response.locals.uploadRefusal;
        }
        await sendRequest(services, getHomeowner(response), form, uploads);
        response.redirect(303, `${request.baseUrl}/requests/${form.id}`);
      } catch (error) {
        const errorText = reportRefusal(response, error);
        await sendRequestForm(response, { ...form, errorText, hadPhotos: uploads.length > 0 });
      }
    })
    .get('/requests/:id', async (request, response) => {
      const requestId = parsePathId(request.params.id);
      const page = await loadRequestPage(getHomeowner(response), getCompany(response), requestId);
      sendPage(response, 'home/request', page);
    })
    .get('/photos/:id', async (request, response) => {
      const photoId = parsePathId(request.params.id);
      const photo = await loadRequestPhoto(services, getHomeowner(response), photoId);
      response.set('Cache-Control', 'no-store').type(photo.contentType).send(photo.content);
    });
}
