import * as z from 'zod';
import { createValidationError } from '../ApiError.js';

const MAX_FIELD_ERROR_COUNT = 250;

function parseRequestPart(partName, schema, value) {
  const result = schema.safeParse(value ?? {});
  if (result.success) {
    return result.data;
  }
  throw createValidationError(
    result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
      path: issue.path.join('.') || partName,
      message: issue.message,
    })),
  );
}

/** schemas has any of params, query and body. The parsed values are set on request.validated. */
export default function validateRequest(schemas) {
  const schemaEntries = Object.entries(schemas).map(([partName, schema]) => [
    partName,
    z.compile(schema),
  ]);

  return (request, response, next) => {
    request.validated = {};
    for (const [partName, schema] of schemaEntries) {
      request.validated[partName] = parseRequestPart(partName, schema, request[partName]);
    }
    next();
  };
}
