import express from 'express';
import authenticateRequest from '../middleware/authenticateRequest.js';
import parseJsonBody from '../middleware/parseJsonBody.js';
import requireAdminRole from '../middleware/requireAdminRole.js';
import validateRequest from '../middleware/validateRequest.js';
import { ROUTE_ACCESS } from './routeAccess.js';

const ACCESS_MIDDLEWARE = {
  [ROUTE_ACCESS.PUBLIC]: [],
  [ROUTE_ACCESS.MEMBER]: [authenticateRequest],
  [ROUTE_ACCESS.ADMIN]: [authenticateRequest, requireAdminRole],
};

/**
 * Builds a router from route definitions:
 * `{ method, path, access, summary, schemas?: { params, query, body }, parseBody?, handler }`.
 * parseBody is the middleware for a body that is not JSON.
 */
export default function createRouter(routes) {
  const router = express.Router();
  for (const { method, path, access, schemas = {}, parseBody, handler } of routes) {
    router[method](
      path,
      ACCESS_MIDDLEWARE[access],
      parseBody ?? (schemas.body ? parseJsonBody : []),
      validateRequest(schemas),
      handler,
    );
  }
  return router;
}
