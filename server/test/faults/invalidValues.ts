import { randomUUID } from 'node:crypto';
import openApi from '../../openapi.json';

const nestingDepth = 20_000;

/** As text, because `JSON.stringify` overflows the stack at this depth. */
export const deeplyNestedJson = '['.repeat(nestingDepth) + ']'.repeat(nestingDepth);

const invalidValuesByKind = {
  string: ['a\u0000b', 'a\ud800b', 7, 'x'.repeat(60_000)],
  enum: ['constructor'],
  uuid: ['a\u0000b'],
  date: ['2026-02-30', '0000-01-01'],
  'date-time': ['2026-02-30T00:00:00Z', '0000-01-01T00:00:00Z'],
  time: ['24:60'],
  integer: [2 ** 52, -(2 ** 52), 0.5, 'one'],
  number: [1e308, -1e308, 'one'],
  boolean: ['maybe'],
  array: [{ length: 1 }],
  object: [[[]]],
};

/** A rule may accept these, but calculating with them must not throw. */
const extremeValuesByKind = {
  date: ['0001-01-01', '9999-12-31'],
  'date-time': ['0001-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'],
  number: [1e-320],
};

/** Follows a reference, and takes the first alternative of a union. */
function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const [alternative] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return alternative ? resolveSchema(alternative) : schema;
}

function getKind(schema) {
  return schema.enum ? 'enum' : (schema.format ?? [schema.type].flat()[0]);
}

/** A value of the right shape, for the parts of a request that its example leaves out. */
export function buildSample(unresolvedSchema) {
  const schema = resolveSchema(unresolvedSchema);
  if (getKind(schema) === 'object') {
    const fields = schema.required ?? [];
    return Object.fromEntries(fields.map(field => [field, buildSample(schema.properties[field])]));
  }
  const samplesByKind = {
    enum: schema.enum?.[0],
    uuid: randomUUID(),
    date: '2026-03-02',
    'date-time': '2026-03-02T13:00:00.000Z',
    time: '08:00',
    integer: 1,
    number: 1,
    boolean: false,
    array: [],
  };
  return samplesByKind[getKind(schema)] ?? 'sample';
}

/** Yields a copy of `validValue` for each replacement of each of its parts, at any depth. */
function* generateVariants(unresolvedSchema, validValue, replacementsByKind, path) {
  const schema = resolveSchema(unresolvedSchema);
  const base = validValue ?? buildSample(schema);
  for (const value of replacementsByKind[getKind(schema)] ?? []) {
    yield { label: `${path} = ${JSON.stringify(value).slice(0, 40)}`, value };
  }
  for (const [field, fieldSchema] of Object.entries(schema.properties ?? {})) {
    const variants = generateVariants(
      fieldSchema,
      base[field],
      replacementsByKind,
      `${path}.${field}`,
    );
    for (const { label, value } of variants) {
      yield { label, value: { ...base, [field]: value } };
    }
  }
  if (schema.items) {
    const variants = generateVariants(schema.items, base[0], replacementsByKind, `${path}[0]`);
    for (const { label, value } of variants) {
      yield { label, value: [value, ...base.slice(1)] };
    }
  }
}

export function listInvalidVariants(schema, validValue, path) {
  return [...generateVariants(schema, validValue, invalidValuesByKind, path)];
}

export function listExtremeVariants(schema, validValue, path) {
  return [...generateVariants(schema, validValue, extremeValuesByKind, path)];
}
