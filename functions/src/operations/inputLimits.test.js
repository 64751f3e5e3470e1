import { pbxEventSchema } from '@dostika/domain/callSchemas';
import * as z from 'zod/mini';

import { VISITOR_ROUTES } from '../channels/livechat/visitorRoutes.js';
import { OPERATIONS_BY_NAME } from './operationTable.js';

const SCALAR_TYPES = ['boolean', 'integer', 'null', 'number'];

// Outside escapes and character classes, a bounded pattern has no open-ended quantifier.
function isBoundedPattern(pattern = '') {
  return /^\^.*\$$/.test(pattern) && !/[*+]|,}/.test(pattern.replace(/\\.|\[[^\]]*\]/g, ''));
}

function hasOwnLimit(schema) {
  switch (schema.type) {
    case 'string':
      return ['maxLength', 'enum', 'const'].some((keyword) => keyword in schema) || isBoundedPattern(schema.pattern);
    case 'array':
      return 'maxItems' in schema;
    case 'object':
      return !schema.additionalProperties || 'maxProperties' in schema;
    default:
      return SCALAR_TYPES.includes(schema.type) || 'anyOf' in schema;
  }
}

/** `schema` is a JSON Schema. */
function listUnboundedPaths(schema, path) {
  const { properties, anyOf, items, propertyNames, additionalProperties } = schema;
  const childPaths = [properties, anyOf, { items, propertyNames, additionalProperties }]
    .flatMap((children) => Object.entries(children ?? {}))
    .flatMap(([name, child]) => (child ? listUnboundedPaths(child, `${path}.${name}`) : []));
  return hasOwnLimit(schema) ? childPaths : [path, ...childPaths];
}

function listUnboundedInputs(handlersByName) {
  return Object.entries(handlersByName).flatMap(([name, { inputSchema }]) =>
    listUnboundedPaths(z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' }), name),
  );
}

test.each([
  ['operation', Object.fromEntries(OPERATIONS_BY_NAME)],
  ['live chat request', VISITOR_ROUTES],
  ['PBX event', { pbxEvent: { inputSchema: pbxEventSchema } }],
])('no %s accepts an unbounded string, array or record', (description, handlersByName) => {
  expect(listUnboundedInputs(handlersByName)).toEqual([]);
});

test.each([
  ['a string', z.string()],
  ['an open-ended pattern', z.string().check(z.regex(/^\d+$/))],
  ['an array', z.array(z.boolean())],
  ['a record', z.record(z.string().check(z.maxLength(1)), z.boolean())],
  ['an unknown value', z.unknown()],
])('the check reports %s without a limit', (description, field) => {
  expect(listUnboundedInputs({ example: { inputSchema: z.strictObject({ field }) } })).toEqual(['example.field']);
});
