import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi';
import { operations } from '../src/operations';
import { resolveServerPath } from '../src/paths';

const openApiDocument = buildOpenApiDocument(operations);
await writeFile(resolveServerPath('openapi.json'), `${JSON.stringify(openApiDocument, null, 2)}\n`);
