import drawChecklist from './drawChecklist.js';
import { drawAcknowledgedDefects, drawReportedDefects } from './drawDefects.js';
import drawSummary, { formatReportTitle } from './drawSummary.js';
import { drawParagraph, drawRow, drawRule, drawSectionHeading } from './pdfLayout.js';
import { GAPS, TEXT_STYLES } from './pdfTheme.js';
import { createSignatureLines, getDriverSignature } from './signatureLines.js';

function createCaptionLines(texts) {
  return texts.filter(Boolean).map((text) => ({ text, style: TEXT_STYLES.caption }));
}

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
        ]),
      ],
    },
  ]);
}

/** Draws a footer on each buffered page. The buffer holds the pages of one report. */
function drawFooters(pdf, { inspectionId, description, reportNumber, reportCount }) {
  const { start, count } = pdf.bufferedPageRange();
  const reportPrefix = reportCount > 1 ? `Report ${reportNumber} of ${reportCount} · ` : '';
  for (let pageIndex = 0; pageIndex < count; pageIndex += 1) {
    pdf.switchToPage(start + pageIndex);
    pdf.y = pdf.page.maxY() + GAPS.block;
    drawRule(pdf);
    pdf.y += GAPS.row;
    const pageText = `${reportPrefix}Page ${pageIndex + 1} of ${count}`;
    const columns = [
      {
        widthFraction: 0.65,
        lines: createCaptionLines([description, `Report ID ${inspectionId}`]),
      },
      { widthFraction: 0.35, align: 'right', lines: createCaptionLines([pageText, 'Rigwalk']) },
    ];
    drawRow(pdf, columns, { isInMargin: true });
  }
}

/**
 * Draws one inspection record from a new page and writes its pages to the document's stream.
 * context is `{ organization, formatTime, readPhotoBytes, reportNumber, reportCount }`.
 */
export default async function drawReport(pdf, inspection, context) {
  const description = `${formatReportTitle(inspection)} · ${context.formatTime(inspection.submitted_at)}`;
  pdf.addPage();
  pdf.outline.addItem(description);

  drawSummary(pdf, inspection, context);
  await drawReportedDefects(pdf, inspection, context);
  drawAcknowledgedDefects(pdf, inspection, context);
  await drawChecklist(pdf, inspection, context);
  if (inspection.remarks) {
    drawSectionHeading(pdf, 'Remarks');
    drawParagraph(pdf, inspection.remarks, TEXT_STYLES.body);
  }
  drawCertification(pdf, inspection, context);

  drawFooters(pdf, { ...context, inspectionId: inspection.id, description });
  pdf.flushPages();
}
