import { formatInteger, MAX_PDF_INSPECTION_COUNT } from '@rigwalk/common';
import ApiError from '../ApiError.js';
import { isPoolTimeout } from '../models/databaseErrors.js';
import { countInspections, createCsvStream, findInspectionIds } from '../models/exportModel.js';
import { findInspectionRecords } from '../models/inspectionRecordModel.js';
import generateReportPdf from './reportPdf/generateReportPdf.js';

// Without it, Excel decodes the file as Windows-1252.
const UTF8_BYTE_ORDER_MARK = '\uFEFF';
// PostgreSQL sends 8 KiB at a time, and each chunk of the response costs a system call.
const MIN_CSV_CHUNK_LENGTH = 60_000;
const RECORD_BATCH_SIZE = 20;
const BUSY_RETRY_AFTER_SECONDS = 10;

/** Returns the number of inspections that match filter, and throws 404 when there are none. */
export async function requireInspections(database, filter) {
  const inspectionCount = await countInspections(database, filter);
  if (inspectionCount === 0) {
    throw new ApiError(
      404,
      'no_inspections',
      `No inspection matches from=${filter.from}, to=${filter.to} and the filters`,
    );
  }
  return inspectionCount;
}

export function validatePdfInspectionCount(inspectionCount) {
  if (inspectionCount > MAX_PDF_INSPECTION_COUNT) {
    const message = `This range has ${formatInteger(inspectionCount)} inspections, and a PDF holds ${formatInteger(MAX_PDF_INSPECTION_COUNT)}. Choose fewer days, a vehicle or a driver`;
    throw new ApiError(
      422,
      'validation_failed',
      `inspection_count must be at most ${MAX_PDF_INSPECTION_COUNT}, received ${inspectionCount}`,
      {
        fieldErrors: [{ path: 'to', message }],
      },
    );
  }
}

async function acquireExportClient(exportPool) {
  try {
    return await exportPool.connect();
  } catch (error) {
    if (isPoolTimeout(error)) {
      throw new ApiError(429, 'rate_limited', 'All export connections are in use', {
        retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
      });
    }
    throw error;
  }
}

/** Calls sendFile(client) with a connection of exportPool, whose size limits concurrent exports. */
export async function runExport(exportPool, sendFile) {
  const client = await acquireExportClient(exportPool);
  try {
    await sendFile(client);
  } finally {
    // true closes the connection, which stops a COPY that the download did not read to its end.
    client.release(true);
  }
}

export async function* generateRangeCsv(client, filter) {
  yield UTF8_BYTE_ORDER_MARK;

  // V8 collects strings sooner than Buffers, so the peak memory is lower with text.
  let bufferedText = '';
  for await (const text of createCsvStream(client, filter).setEncoding('utf8')) {
    bufferedText += text;
    if (bufferedText.length >= MIN_CSV_CHUNK_LENGTH) {
      yield bufferedText;
      bufferedText = '';
    }
  }
  yield bufferedText;
}

async function* readInspectionRecords(database, inspectionIds) {
  for (let start = 0; start < inspectionIds.length; start += RECORD_BATCH_SIZE) {
    yield* await findInspectionRecords(
      database,
      inspectionIds.slice(start, start + RECORD_BATCH_SIZE),
    );
  }
}

export async function* generateRangePdf(database, { organization, filter }) {
  const inspectionIds = await findInspectionIds(database, filter);
  yield* generateReportPdf(database, {
    organization,
    inspections: readInspectionRecords(database, inspectionIds),
    reportCount: inspectionIds.length,
  });
}
