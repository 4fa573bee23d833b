import { findPhoto } from '../../models/photoModel.js';
import drawReport from './drawReport.js';
import { FONT_PATHS } from './pdfFonts.js';
import { PAGE_OPTIONS } from './pdfTheme.js';

async function createDocument(organization) {
  // Imported on first use, so a process that serves no PDF does not keep PDFKit in memory.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    ...PAGE_OPTIONS,
    autoFirstPage: false,
    bufferPages: true,
    lang: 'en-US',
    info: {
      Title: 'Driver Vehicle Inspection Report',
      Author: organization.name,
      Creator: 'Rigwalk',
    },
  });
  for (const [fontName, fontPath] of Object.entries(FONT_PATHS)) {
    pdf.registerFont(fontName, fontPath);
  }
  return pdf;
}

/** Returns a function that formats a timestamp as "Jan 31, 2026, 11:30 PM PST". */
function createTimeFormatter(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return (timestamp) => formatter.format(new Date(timestamp));
}

/**
 * Yields the bytes of a PDF, one report at a time, so a slow consumer pauses the drawing.
 * inspections is an iterable or async iterable of reportCount inspection records.
 */
export default async function* generateReportPdf(
  database,
  { organization, inspections, reportCount },
) {
  const pdf = await createDocument(organization);
  const formatTime = createTimeFormatter(organization.time_zone);
  const readPhotoBytes = async (key) => (await findPhoto(database, { key })).bytes;
  let reportNumber = 0;

  for await (const inspection of inspections) {
    reportNumber += 1;
    await drawReport(pdf, inspection, {
      organization,
      formatTime,
      readPhotoBytes,
      reportNumber,
      reportCount,
    });
    yield pdf.read();
  }
  pdf.end();
  yield* pdf;
}
