import fc, { type Arbitrary } from 'fast-check';
import { resolveSchema, type JsonSchema, type Operation } from './openapi-operations.js';

/** Values that exist on the server, so that a request gets past validation to its handler. */
export interface KnownValues {
  ids: string[];
  mediaKey: string;
}

export interface GeneratedRequest {
  parameters: Record<string, unknown>;
  body: unknown;
}

const MAX_ARRAY_LENGTH = 3;
const VALID_TO_INVALID_RATIO = 25;

const INVALID_VALUES: unknown[] = [
  ...[null, true, [], {}, [[null]], { length: 1e9 }],
  ...[-1, 0.5, 2 ** 31, 1e308],
  ...['', ' ', '\0', '\ud800', "'; --", '../..', '__proto__', 'x'.repeat(3000)],
  ...[
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.9999Z',
  ],
];

function createStringArbitrary(
  { format, pattern, maxLength = 20 }: JsonSchema,
  knownValues: KnownValues,
): Arbitrary<string> {
  if (format === 'uuid')
    return fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...knownValues.ids) },
      { weight: 1, arbitrary: fc.uuid() },
    );
  if (format === 'date') return fc.constantFrom('1900-01-01', '2027-01-11');
  if (format === 'date-time')
    return fc.constantFrom('1900-01-01T00:00:00Z', '2027-01-11T10:00:00.123Z');
  if (format === 'email') return fc.constant('owner@pleat.test');
  if (pattern && new RegExp(pattern).test(knownValues.mediaKey))
    return fc.constant(knownValues.mediaKey);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'binary', minLength: 1, maxLength: Math.ceil(maxLength / 2) });
}

function createValidArbitrary(schema: JsonSchema, knownValues: KnownValues): Arbitrary<unknown> {
  const { type, properties = {}, minimum: min = -100, maximum: max = 100 } = schema;
  const variants = Array.isArray(type)
    ? type.map((each) => ({ ...schema, type: each }))
    : (schema.oneOf ?? schema.anyOf);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (variants)
    return fc.oneof(
      ...variants.map((variant) => createValidArbitrary(resolveSchema(variant), knownValues)),
    );

  switch (type) {
    case 'object': {
      const fields = Object.entries(properties).map(([name, field]) => [
        name,
        createArbitrary(field, knownValues),
      ]);
      return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(createArbitrary(schema.items ?? {}, knownValues), {
        minLength: schema.minItems,
        maxLength: Math.max(schema.minItems ?? 0, MAX_ARRAY_LENGTH),
      });
    case 'string':
      return createStringArbitrary(schema, knownValues);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Follows `schema`, but occasionally substitutes an invalid value at any depth. */
function createArbitrary(schema: JsonSchema, knownValues: KnownValues): Arbitrary<unknown> {
  return fc.oneof(
    {
      weight: VALID_TO_INVALID_RATIO,
      arbitrary: createValidArbitrary(resolveSchema(schema), knownValues),
    },
    { weight: 1, arbitrary: fc.constantFrom(...INVALID_VALUES) },
  );
}

export function createRequestArbitrary(
  operation: Operation,
  knownValues: KnownValues,
): Arbitrary<GeneratedRequest> {
  const parameters = (operation.parameters ?? []).map(({ name, schema }) => [
    name,
    fc.oneof(createArbitrary(schema, knownValues), fc.constantFrom(...INVALID_VALUES)),
  ]);
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return fc.record({
    parameters: fc.record<Record<string, unknown>>(Object.fromEntries(parameters)),
    body: bodySchema ? createArbitrary(bodySchema, knownValues) : fc.constant(undefined),
  });
}
