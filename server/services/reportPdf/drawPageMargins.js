import { createCaptionLines, drawMarginRow, drawRule } from './pdfLayout.js';
import { GAPS, HEADER_TOP, TEXT_STYLES } from './pdfTheme.js';

function drawContinuationHeader(pdf, { organization, description }) {
  pdf.y = HEADER_TOP;
  drawMarginRow(pdf, [
    { widthFraction: 0.5, lines: [{ text: organization.name, style: TEXT_STYLES.label }] },
    {
      widthFraction: 0.5,
      align: 'right',
      lines: [{ text: `${description} (continued)`, style: TEXT_STYLES.label }],
    },
  ]);
  drawRule(pdf);
}

function drawFooter(pdf, { inspectionId, reportNumber, reportCount }, pageText) {
  const reportPrefix = reportCount > 1 ? `Report ${reportNumber} of ${reportCount} · ` : '';
  pdf.y = pdf.page.maxY() + GAPS.block;
  drawRule(pdf);
  pdf.y += GAPS.row;
  drawMarginRow(pdf, [
    { widthFraction: 0.65, lines: createCaptionLines([`Rigwalk report ID ${inspectionId}`]) },
    { widthFraction: 0.35, align: 'right', lines: createCaptionLines([reportPrefix + pageText]) },
  ]);
}

/** Draws the headers and footers of the buffered pages, which are the pages of one report. */
export default function drawPageMargins(pdf, context) {
  const { start, count } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < count; pageIndex += 1) {
    pdf.switchToPage(start + pageIndex);
    if (pageIndex > 0) {
      drawContinuationHeader(pdf, context);
    }
    drawFooter(pdf, context, `Page ${pageIndex + 1} of ${count}`);
  }
}
