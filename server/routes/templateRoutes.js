import {
  idParamsSchema,
  templateCreationSchema,
  templateListQuerySchema,
  templateUpdateSchema,
} from '@rigwalk/common';
import {
  createTemplate,
  editTemplate,
  getTemplate,
  listTemplates,
} from '../controllers/templateController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/templates',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'List templates by name, each with the items of its current version',
    schemas: { query: templateListQuerySchema },
    handler: listTemplates,
  },
  {
    method: 'post',
    path: '/templates',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Create a template',
    schemas: { body: templateCreationSchema },
    handler: createTemplate,
  },
  {
    method: 'get',
    path: '/templates/:id',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Get a template with the items of its current version',
    schemas: { params: idParamsSchema },
    handler: getTemplate,
  },
  {
    method: 'patch',
    path: '/templates/:id',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Edit, archive or restore a template, which adds a version',
    schemas: { params: idParamsSchema, body: templateUpdateSchema },
    handler: editTemplate,
  },
];
