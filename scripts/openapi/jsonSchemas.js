import { queryBooleanSchema } from '@rigwalk/common';
import * as z from 'zod';

function simplifyJsonSchema({ zodSchema, jsonSchema }) {
  // Zod describes this one as the string that it parses.
  if (zodSchema === queryBooleanSchema) {
    jsonSchema.type = 'boolean';
  }
  // Zod repeats each format as a long pattern.
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
  }
}

// "input" also leaves response objects open, so that a later release can add a field.
const CONVERSION_OPTIONS = { io: 'input', override: simplifyJsonSchema };

function omitRootKeywords({ $id, $schema, ...jsonSchema }) {
  return jsonSchema;
}

export function convertSchema(zodSchema) {
  return omitRootKeywords(z.toJSONSchema(zodSchema, CONVERSION_OPTIONS));
}

/** Converts each value of zodSchemasByName. One that contains another gets a $ref to it. */
export function convertComponentSchemas(zodSchemasByName) {
  const registry = z.registry();
  for (const [name, zodSchema] of Object.entries(zodSchemasByName)) {
    registry.add(zodSchema, { id: name });
  }
  const { schemas } = z.toJSONSchema(registry, {
    ...CONVERSION_OPTIONS,
    uri: (name) => `#/components/schemas/${name}`,
  });
  return Object.fromEntries(
    Object.entries(schemas).map(([name, jsonSchema]) => [name, omitRootKeywords(jsonSchema)]),
  );
}
