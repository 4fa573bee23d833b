import { countInspections } from '../models/exportModel.js';
import {
  generateRangeCsv,
  generateRangePdf,
  requireInspections,
  runExport,
  validatePdfInspectionCount,
} from '../services/exports.js';
import { loadInspectionRecord } from '../services/inspectionAccess.js';
import generateReportPdf from '../services/reportPdf/generateReportPdf.js';
import sendDownload from './sendDownload.js';

function getExportFilter({ organization, validated }) {
  return { ...validated.query, orgId: organization.id, timeZone: organization.time_zone };
}

function getRangeFileName({ from, to }, extension) {
  return `inspections_${from}_to_${to}.${extension}`;
}

export async function getExportCount(request, response) {
  const inspectionCount = await countInspections(request.app.locals.pool, getExportFilter(request));
  response.json({ inspection_count: inspectionCount });
}

export async function downloadRangeCsv(request, response) {
  const { pool, exportPool } = request.app.locals;
  const filter = getExportFilter(request);

  await requireInspections(pool, filter);
  await runExport(exportPool, (client) =>
    sendDownload(response, {
      fileName: getRangeFileName(filter, 'csv'),
      chunks: generateRangeCsv(client, filter),
    }),
  );
}

export async function downloadRangePdf(request, response) {
  const { pool, exportPool } = request.app.locals;
  const { organization } = request;
  const filter = getExportFilter(request);

  validatePdfInspectionCount(await requireInspections(pool, filter));
  await runExport(exportPool, (client) =>
    sendDownload(response, {
      fileName: getRangeFileName(filter, 'pdf'),
      chunks: generateRangePdf(client, { organization, filter }),
    }),
  );
}

export async function downloadReportPdf(request, response) {
  const { pool } = request.app.locals;
  const { member, organization } = request;
  const inspectionId = request.validated.params.id;

  const inspection = await loadInspectionRecord(pool, { member, inspectionId });
  await sendDownload(response, {
    fileName: `inspection_${inspectionId}.pdf`,
    chunks: generateReportPdf(pool, { organization, inspections: [inspection], reportCount: 1 }),
  });
}
