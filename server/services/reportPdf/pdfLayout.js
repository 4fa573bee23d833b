// Drawing primitives. Each starts at pdf.y and leaves pdf.y below what it drew.

import { convertToPrintableText, selectFont } from './pdfFonts.js';
import {
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  GAPS,
  PDF_COLORS,
  TEXT_STYLES,
} from './pdfTheme.js';

const COLUMN_GAP = 12;
const HEADING_RULE_THICKNESS = 1.25;
// The heading and the start of its content, so that no page ends with a heading.
const MIN_SECTION_HEIGHT = 100;

function applyFont(pdf, text, { font, size }) {
  return pdf.font(selectFont(text, font)).fontSize(size);
}

export function reserveHeight(pdf, height) {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

export function drawRule(
  pdf,
  { color = PDF_COLORS.divider, thickness = 0.5, x = CONTENT_LEFT, width = CONTENT_WIDTH } = {},
) {
  pdf.rect(x, pdf.y, width, thickness).fill(color);
}

/** Draws text with its line breaks, and continues on new pages as needed. */
export function drawParagraph(pdf, text, style, x = CONTENT_LEFT) {
  const printableText = convertToPrintableText(text);
  applyFont(pdf, text, style).fillColor(style.color);
  pdf.text(printableText, x, pdf.y, {
    width: CONTENT_RIGHT - x,
    lineGap: GAPS.line,
  });
}

export function measureParagraph(pdf, text, style) {
  return applyFont(pdf, text, style).heightOfString(text, {
    width: CONTENT_WIDTH,
    lineGap: GAPS.line,
  });
}

export function drawSectionHeading(pdf, title) {
  pdf.y += GAPS.section;
  reserveHeight(pdf, MIN_SECTION_HEIGHT);
  drawParagraph(pdf, title, TEXT_STYLES.heading);
  drawRule(pdf, { color: PDF_COLORS.brand, thickness: HEADING_RULE_THICKNESS });
  pdf.y += GAPS.block;
}

/** Returns the lines of all columns, each with x, width, and top and bottom offsets in the row. */
function measureLines(pdf, columns) {
  const measuredLines = [];
  let x = CONTENT_LEFT;
  for (const column of columns) {
    const outerWidth = column.widthFraction * CONTENT_WIDTH;
    const width = column === columns.at(-1) ? outerWidth : outerWidth - COLUMN_GAP;
    let top = 0;
    for (const line of column.lines) {
      const { style, isUnderlined } = line;
      const text = convertToPrintableText(line.text).replace(/\s+/g, ' ');
      const height = applyFont(pdf, text, style).heightOfString(text, { width });
      const bottom = top + height + GAPS.line;
      measuredLines.push({ text, style, isUnderlined, x, width, align: column.align, top, bottom });
      top = isUnderlined ? bottom + GAPS.row : bottom;
    }
    x += outerWidth;
  }
  return measuredLines;
}

function getRowHeight(measuredLines) {
  return Math.max(...measuredLines.map((line) => line.bottom));
}

function drawLines(pdf, measuredLines) {
  const rowTop = pdf.y;
  for (const { text, style, x, width, align, top, bottom, isUnderlined } of measuredLines) {
    applyFont(pdf, text, style).fillColor(style.color);
    // An explicit height turns off PDFKit's automatic page break.
    pdf.text(text, x, rowTop + top, { width, align, height: pdf.page.height });
    if (isUnderlined) {
      pdf.y = rowTop + bottom;
      drawRule(pdf, { color: PDF_COLORS.signatureLine, x, width });
    }
  }
  pdf.y = rowTop + getRowHeight(measuredLines);
}

/**
 * Draws columns side by side on one page. A column is `{ widthFraction, align?, lines }` and a
 * line is `{ text, style, isUnderlined? }`.
 */
export function drawRow(pdf, columns) {
  const measuredLines = measureLines(pdf, columns);
  reserveHeight(pdf, getRowHeight(measuredLines));
  drawLines(pdf, measuredLines);
}

/** Like drawRow, for a position outside the content area: it never adds a page. */
export function drawMarginRow(pdf, columns) {
  drawLines(pdf, measureLines(pdf, columns));
}

export function createCaptionLines(texts) {
  return texts.filter(Boolean).map((text) => ({ text, style: TEXT_STYLES.caption }));
}
