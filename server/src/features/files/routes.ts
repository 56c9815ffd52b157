import { DomainError } from '@domain/errors';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema } from '../../http/schemas';
import { maxUploadBytes } from './images';
import { loadFile, saveImage } from './service';

export const fileOperations: Operation[] = [
  defineOperation({
    id: 'uploadFile',
    summary: 'Upload a JPEG, PNG or WebP image of at most 10 MB under an ID chosen by the client',
    method: 'put',
    path: '/files/{id}',
    access: 'files.upload',
    params: idParamsSchema,
    acceptsFile: true,
    maxBodyBytes: maxUploadBytes,
    async handle({ services, actor, params, request }) {
      if (!request.file) {
        throw new DomainError('invalid_input', [{ field: 'file', code: 'required' }]);
      }
      await saveImage(services, actor, params.id, request.file.buffer);
    },
  }),
  defineOperation({
    id: 'downloadFile',
    summary: "Download one of the company's files",
    method: 'get',
    path: '/files/{id}',
    access: 'company.read',
    params: idParamsSchema,
    response: 'file',
    handle: ({ services, actor, params }) => loadFile(services, actor.companyId, params.id),
  }),
];
