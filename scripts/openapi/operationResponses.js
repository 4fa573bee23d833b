import { STATUS_CODES } from 'node:http';

function createJsonContent(schemaName) {
  return { 'application/json': { schema: { $ref: `#/components/schemas/${schemaName}` } } };
}

function describeResponse(status, content) {
  return { [status]: { description: STATUS_CODES[status], content } };
}

/** schemaName is an export of responseSchemas.js. */
function describeJson(status, schemaName) {
  return describeResponse(status, createJsonContent(schemaName));
}

function describeFile(mediaType) {
  return describeResponse(200, { [mediaType]: {} });
}

export const ERROR_RESPONSE = { description: 'Error', content: createJsonContent('ErrorResponse') };

/** The keys are the names of the route handlers. */
export const SUCCESS_RESPONSES = {
  getHealth: describeJson(200, 'Health'),

  registerOrganization: describeJson(201, 'Session'),
  joinOrganization: describeJson(201, 'Session'),
  createSession: describeJson(200, 'Session'),
  refreshSession: describeJson(200, 'Session'),
  revokeSession: describeResponse(204),
  redeemResetCode: describeResponse(204),
  deleteDeactivatedAccount: describeResponse(204),

  getOwnProfile: describeJson(200, 'Profile'),
  updateOwnProfile: describeJson(200, 'Profile'),
  updateOwnPassword: describeResponse(204),
  deleteOwnAccount: describeResponse(204),
  updateOwnOrganization: describeJson(200, 'Organization'),

  listMembers: describeJson(200, 'MemberPage'),
  updateMemberAccess: describeJson(200, 'Member'),
  createResetCode: describeJson(201, 'ResetCode'),
  listInviteCodes: describeJson(200, 'InviteCodePage'),
  createInviteCode: describeJson(201, 'InviteCode'),
  revokeInviteCode: describeResponse(204),

  listVehicles: describeJson(200, 'VehiclePage'),
  createVehicle: describeJson(201, 'Vehicle'),
  getVehicle: describeJson(200, 'Vehicle'),
  editVehicle: describeJson(200, 'Vehicle'),
  correctMileage: describeJson(201, 'Vehicle'),
  listMileageHistory: describeJson(200, 'MileageEntryPage'),
  importVehicles: describeJson(200, 'ImportResult'),

  listTemplates: describeJson(200, 'TemplatePage'),
  createTemplate: describeJson(201, 'Template'),
  getTemplate: describeJson(200, 'Template'),
  editTemplate: describeJson(200, 'Template'),

  submitInspection: { ...describeJson(201, 'Inspection'), ...describeJson(200, 'Inspection') },
  listInspections: describeJson(200, 'InspectionPage'),
  getInspection: describeJson(200, 'Inspection'),
  reviewInspection: describeJson(200, 'Inspection'),
  uploadPhoto: { ...describeJson(201, 'StoredPhoto'), ...describeJson(200, 'StoredPhoto') },
  cancelPendingPhoto: describeResponse(204),
  getPhoto: describeFile('image/jpeg'),

  listDefects: describeJson(200, 'DefectPage'),
  resolveDefect: describeJson(200, 'Inspection'),
  amendResolutionNote: describeJson(200, 'Inspection'),

  getDashboard: describeJson(200, 'Dashboard'),
  openFeed: describeResponse(101),

  getExportCount: describeJson(200, 'ExportCount'),
  downloadRangeCsv: describeFile('text/csv'),
  downloadRangePdf: describeFile('application/pdf'),
  downloadReportPdf: describeFile('application/pdf'),
};
