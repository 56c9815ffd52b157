import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { getSuccessStatus, type Operation } from './operation';
import { errorBodySchema } from './schemas';

const binarySchema = z.string().meta({ format: 'binary' });

function describeBody({ acceptsFile, body }: Operation): ZodRequestBody | undefined {
  if (acceptsFile) {
    const schema = z.object({ file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponse({ response }: Operation): ResponseConfig {
  if (response === 'file') {
    return { description: 'The file', content: { '*/*': { schema: binarySchema } } };
  }
  return {
    description: 'Success',
    content: response && { 'application/json': { schema: response } },
  };
}

function describeRoute(operation: Operation): RouteConfig {
  const { id, method, path, summary, access, params, query, mutation } = operation;
  return {
    operationId: id,
    method,
    path,
    summary,
    description: `Access: ${access}.${mutation ? ' Also a mutation type of POST /sync.' : ''}`,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    request: { params, query, body: describeBody(operation) },
    responses: {
      [getSuccessStatus(operation)]: describeResponse(operation),
      default: {
        description: 'An error',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

export function buildOpenApiDocument(operations: Operation[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const operation of operations) {
    registry.registerPath(describeRoute(operation));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Wellhead API', version: '1' },
  });
}
