import { expect, test } from 'vitest';
import openApi from '../../openapi.json';
import { startKiosk } from '../kiosk';
import { createMember, createOwner, createUser } from '../members';
import { buildMutation } from '../sync';
import { setPassword } from '../team';
import { startTestServer } from '../testServer';
import { invalidJsonBodies, invalidMultipartBodies, sendRawBody } from './invalidBodies';
import {
  buildSample,
  deeplyNestedJson,
  listExtremeVariants,
  listInvalidVariants,
} from './invalidValues';

// Each request is the operation's valid example with one part replaced, so that a value which
// passes the schema goes on to the rules and to PostgreSQL.
const examples = Object.assign(
  {},
  ...Object.values(import.meta.glob('../examples/*.ts', { eager: true, import: 'default' })),
);

const server = await startTestServer();

const operations = Object.entries(openApi.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
  )
  .filter(operation => operation.parameters?.length > 0 || operation.requestBody);

async function createDeactivatedMember() {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, 'tech');
  await owner.api.post(`/members/${member.memberId}/deactivate`).expect(204);
  return member;
}

async function createCaller({ description }) {
  const createByAccess = {
    public: () => ({ api: server.createClient() }),
    signedIn: async () => setPassword(server, await createUser(server)),
    kiosk: async () => startKiosk(server, await createOwner(server)),
    deactivated: createDeactivatedMember,
  };
  const [, access] = /^Access: (\S+)\./.exec(description);
  return createByAccess[access]?.() ?? createOwner(server);
}

function listParameters({ parameters = [] }, location) {
  return parameters.filter(parameter => parameter.in === location);
}

function getJsonSchema({ requestBody }) {
  return requestBody?.content['application/json']?.schema;
}

async function prepareValidRequest(operation, caller) {
  const buildParameters = location =>
    Object.fromEntries(
      listParameters(operation, location)
        .filter(parameter => parameter.required)
        .map(({ name, schema }) => [name, buildSample(schema)]),
    );
  const schema = getJsonSchema(operation);
  return {
    params: buildParameters('path'),
    query: buildParameters('query'),
    body: schema && buildSample(schema),
    ...(await examples[operation.operationId]?.(caller, server)),
  };
}

/** Node refuses a URL above 16 kB. A URL cannot carry a lone surrogate, or tell 7 from "7". */
function fitsInUrl({ value }) {
  return String(value).length < 10_000 && String(value).isWellFormed() && value !== 7;
}

function listFieldVariants(operation, valid, listVariants) {
  const schema = getJsonSchema(operation);
  const bodyVariants = schema ? listVariants(schema, valid.body, 'body') : [];
  const parameterVariants = (operation.parameters ?? []).flatMap(
    ({ name, schema, in: location }) => {
      const part = location === 'path' ? 'params' : 'query';
      return listVariants(schema, undefined, `${part}.${name}`)
        .filter(fitsInUrl)
        .map(({ label, value }) => ({
          ...valid,
          label,
          [part]: { ...valid[part], [name]: value },
        }));
    },
  );
  return [
    ...parameterVariants,
    ...bodyVariants.map(({ label, value }) => ({ ...valid, label, body: value })),
  ];
}

function listUrlVariants(operation, valid) {
  return [
    ...listParameters(operation, 'path').map(() => ({
      ...valid,
      label: 'a bad escape in the path',
      pathValue: '%E0%A4%A',
    })),
    ...listParameters(operation, 'query').flatMap(({ name }) => [
      { ...valid, label: `a repeated ${name}`, query: { ...valid.query, [name]: ['1', '2'] } },
      {
        ...valid,
        label: `a nested ${name}`,
        query: { ...valid.query, [name + '[a]'.repeat(500)]: 1 },
      },
      {
        ...valid,
        label: `an oversized ${name}`,
        query: { ...valid.query, [name]: 'x'.repeat(10_000) },
      },
    ]),
  ];
}

function listRawBodyVariants(operation, valid) {
  const bodies = getJsonSchema(operation) ? invalidJsonBodies : invalidMultipartBodies;
  return operation.requestBody
    ? bodies.map(rawBody => ({ ...valid, label: rawBody.label, rawBody }))
    : [];
}

function sendRequest({ api }, operation, { params, pathValue, query, body, file, rawBody }) {
  const path = operation.path.replace(
    /\{(\w+)\}/g,
    (_match, name) => pathValue ?? encodeURIComponent(params[name]),
  );
  const request = api[operation.method](path).query(query);
  if (rawBody) {
    return sendRawBody(request, rawBody);
  }
  return file ? request.attach('file', file, 'upload') : request.send(body);
}

/** Returns the label and status of each request whose status `isExpected` refuses. */
async function listUnexpectedAnswers(caller, operation, requests, isExpected) {
  const responses = await Promise.all(
    requests.map(request => sendRequest(caller, operation, request)),
  );
  return responses.flatMap(({ status }, index) =>
    isExpected(status) ? [] : `${requests[index].label}: ${status}`,
  );
}

test.each(operations)(
  '$operationId refuses invalid input with a 4xx, and never fails',
  async operation => {
    const caller = await createCaller(operation);
    const valid = await prepareValidRequest(operation, caller);
    const invalidRequests = [
      ...listUrlVariants(operation, valid),
      ...listRawBodyVariants(operation, valid),
      ...listFieldVariants(operation, valid, listInvalidVariants),
    ];
    const extremeRequests = listFieldVariants(operation, valid, listExtremeVariants);

    const unexpectedAnswers = [
      ...(await listUnexpectedAnswers(
        caller,
        operation,
        invalidRequests,
        status => status >= 400 && status < 500,
      )),
      ...(await listUnexpectedAnswers(caller, operation, extremeRequests, status => status < 500)),
    ];

    expect(unexpectedAnswers).toEqual([]);
  },
);

test('a pushed mutation with deeply nested input is rejected', async () => {
  const owner = await createOwner(server);
  const body = JSON.stringify({ mutations: [buildMutation('createCustomer', { name: 'nested' })] });

  const response = await owner.api
    .post('/sync')
    .type('json')
    .send(body.replace('"nested"', deeplyNestedJson));

  expect(response.body.results).toMatchObject([{ outcome: 'rejected', status: 400 }]);
});
