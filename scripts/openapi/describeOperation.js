import parseImportBody from '../../server/middleware/parseImportBody.js';
import parsePhotoUpload from '../../server/middleware/parsePhotoUpload.js';
import { ROUTE_ACCESS } from '../../server/routes/routeAccess.js';
import { convertSchema } from './jsonSchemas.js';
import { ERROR_RESPONSE, SUCCESS_RESPONSES } from './operationResponses.js';

const ACCESS_DESCRIPTIONS = {
  [ROUTE_ACCESS.PUBLIC]: 'Needs no token.',
  [ROUTE_ACCESS.MEMBER]: 'For drivers and administrators.',
  [ROUTE_ACCESS.ADMIN]: 'For administrators.',
};

function describeParameters(parameterLocation, zodSchema) {
  if (!zodSchema) {
    return [];
  }
  const { properties, required = [] } = convertSchema(zodSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: parameterLocation,
    required: required.includes(name),
    schema,
  }));
}

function describeRequestContent(bodySchema, parseBody) {
  if (parseBody === parseImportBody) {
    return { 'text/csv': {}, 'text/tab-separated-values': {} };
  }
  if (parseBody === parsePhotoUpload) {
    const schema = convertSchema(bodySchema);
    schema.properties.photo = { type: 'string', format: 'binary', contentMediaType: 'image/jpeg' };
    schema.required.push('photo');
    return { 'multipart/form-data': { schema } };
  }
  return bodySchema && { 'application/json': { schema: convertSchema(bodySchema) } };
}

/** Returns the OpenAPI operation for one entry of a route table. */
export default function describeOperation({ access, summary, schemas = {}, parseBody, handler }) {
  const successResponses = SUCCESS_RESPONSES[handler.name];
  if (!successResponses) {
    throw new Error(`SUCCESS_RESPONSES has no entry for the handler ${handler.name}`);
  }
  const requestContent = describeRequestContent(schemas.body, parseBody);

  return {
    operationId: handler.name,
    summary,
    description: ACCESS_DESCRIPTIONS[access],
    security: access === ROUTE_ACCESS.PUBLIC ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters('path', schemas.params),
      ...describeParameters('query', schemas.query),
    ],
    requestBody: requestContent && { required: true, content: requestContent },
    responses: { ...successResponses, default: ERROR_RESPONSE },
  };
}
