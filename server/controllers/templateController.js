import ApiError, { createNotFoundError } from '../ApiError.js';
import { runTransaction } from '../models/database.js';
import { lockOrganization } from '../models/organizationModel.js';
import {
  clearDefaultTemplate,
  findTemplate,
  findTemplatePage,
  insertTemplate,
  insertTemplateVersion,
} from '../models/templateModel.js';

async function loadTemplate(database, { orgId, templateId }) {
  const template = await findTemplate(database, { orgId, templateId });
  if (!template) {
    throw createNotFoundError('template', templateId);
  }
  return template;
}

function applyTemplateChanges(template, { version, ...changes }) {
  if (version !== template.version) {
    throw new ApiError(
      409,
      'version_conflict',
      `version must be the current version ${template.version}, received ${version}`,
    );
  }
  const changedTemplate = { ...template, ...changes };
  return {
    ...changedTemplate,
    is_default: changedTemplate.is_default && !changedTemplate.archived,
  };
}

export async function listTemplates(request, response) {
  const { pool } = request.app.locals;
  const orgId = request.member.org_id;

  response.json(await findTemplatePage(pool, { ...request.validated.query, orgId }));
}

export async function getTemplate(request, response) {
  const { pool } = request.app.locals;
  const orgId = request.member.org_id;

  response.json(await loadTemplate(pool, { orgId, templateId: request.validated.params.id }));
}

export async function createTemplate(request, response) {
  const orgId = request.member.org_id;
  const { body } = request.validated;

  const template = await runTransaction(request.app.locals.pool, async (client) => {
    // Locking template rows would not cover two concurrent inserts of a type's first default.
    await lockOrganization(client, { orgId });
    if (body.is_default) {
      await clearDefaultTemplate(client, { orgId, vehicleType: body.vehicle_type });
    }
    const templateId = await insertTemplate(client, { ...body, orgId });
    return findTemplate(client, { orgId, templateId });
  });
  response.status(201).json(template);
}

export async function editTemplate(request, response) {
  const orgId = request.member.org_id;
  const templateId = request.validated.params.id;

  const template = await runTransaction(request.app.locals.pool, async (client) => {
    await lockOrganization(client, { orgId });
    const storedTemplate = await loadTemplate(client, { orgId, templateId });
    const changedTemplate = applyTemplateChanges(storedTemplate, request.validated.body);
    if (changedTemplate.is_default) {
      await clearDefaultTemplate(client, { orgId, vehicleType: changedTemplate.vehicle_type });
    }
    await insertTemplateVersion(client, changedTemplate);
    return findTemplate(client, { orgId, templateId });
  });
  response.json(template);
}
