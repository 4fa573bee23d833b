import drawChecklist from './drawChecklist.js';
import { drawAcknowledgedDefects, drawReportedDefects } from './drawDefects.js';
import drawPageMargins from './drawPageMargins.js';
import drawSummary, { formatReportTitle } from './drawSummary.js';
import { createCaptionLines, drawParagraph, drawRow, drawSectionHeading } from './pdfLayout.js';
import { HEADER_TOP, TEXT_STYLES } from './pdfTheme.js';
import { createSignatureLines, getDriverSignature } from './signatureLines.js';

function drawCertification(pdf, inspection, { formatTime }) {
  const { received_at, reviewed_at, reviewer_name } = inspection;
  drawSectionHeading(pdf, 'Driver’s certification');
  drawRow(pdf, [
    {
      widthFraction: 2 / 3,
      lines: createSignatureLines(getDriverSignature(inspection), formatTime),
    },
    {
      widthFraction: 1 / 3,
      lines: [
        { text: 'Carrier’s record', style: TEXT_STYLES.label },
        ...createCaptionLines([
          `Received ${formatTime(received_at)}`,
          reviewed_at && `Reviewed ${formatTime(reviewed_at)} by ${reviewer_name}`,
          `Printed ${formatTime(Date.now())}`,
        ]),
      ],
    },
  ]);
}

/**
 * Draws one inspection record from a new page and writes its pages to the document's stream.
 * context is `{ organization, formatTime, readPhotoBytes, reportNumber, reportCount }`.
 */
export default async function drawReport(pdf, inspection, context) {
  const description = `${formatReportTitle(inspection)} · ${context.formatTime(inspection.submitted_at)}`;
  pdf.addPage();
  pdf.outline.addItem(description);
  pdf.y = HEADER_TOP;

  drawSummary(pdf, inspection, context);
  await drawReportedDefects(pdf, inspection, context);
  drawAcknowledgedDefects(pdf, inspection, context);
  await drawChecklist(pdf, inspection, context);
  if (inspection.remarks) {
    drawSectionHeading(pdf, 'Remarks');
    drawParagraph(pdf, inspection.remarks, TEXT_STYLES.body);
  }
  drawCertification(pdf, inspection, context);

  drawPageMargins(pdf, { ...context, inspectionId: inspection.id, description });
  pdf.flushPages();
}
