import { setImmediate } from 'node:timers/promises';
import { ITEM_RESULT, ITEM_RESULT_LABELS } from '@rigwalk/common';
import drawPhoto from './drawPhoto.js';
import { drawParagraph, drawRow, drawRule, drawSectionHeading } from './pdfLayout.js';
import { CONTENT_LEFT, CONTENT_WIDTH, GAPS, PDF_COLORS, TEXT_STYLES } from './pdfTheme.js';

const WIDTH_FRACTIONS = { section: 0.22, item: 0.66, result: 0.12 };
const ITEM_COLUMN_LEFT = CONTENT_LEFT + WIDTH_FRACTIONS.section * CONTENT_WIDTH;

const RESULT_LINES = {
  [ITEM_RESULT.PASS]: {
    text: `✓ ${ITEM_RESULT_LABELS.pass}`,
    style: { ...TEXT_STYLES.body, color: PDF_COLORS.pass },
  },
  [ITEM_RESULT.DEFECT]: {
    text: `✗ ${ITEM_RESULT_LABELS.defect}`,
    style: { ...TEXT_STYLES.strong, color: PDF_COLORS.defect },
  },
};

export default async function drawChecklist(pdf, inspection, { readPhotoBytes }) {
  drawSectionHeading(pdf, 'Checklist');
  for (const itemResult of inspection.item_results) {
    // PDFKit is synchronous, so other requests run only between items.
    await setImmediate();
    const { section, item_label, result, note } = itemResult;
    drawRow(pdf, [
      {
        widthFraction: WIDTH_FRACTIONS.section,
        lines: [{ text: section, style: TEXT_STYLES.note }],
      },
      {
        widthFraction: WIDTH_FRACTIONS.item,
        lines: [{ text: item_label, style: TEXT_STYLES.body }],
      },
      { widthFraction: WIDTH_FRACTIONS.result, align: 'right', lines: [RESULT_LINES[result]] },
    ]);
    // The Defects section has the note and photo of a defect.
    if (result === ITEM_RESULT.PASS) {
      if (note) {
        drawParagraph(pdf, note, TEXT_STYLES.note, ITEM_COLUMN_LEFT);
      }
      await drawPhoto(pdf, itemResult, { x: ITEM_COLUMN_LEFT, readPhotoBytes });
    }
    drawRule(pdf);
    pdf.y += GAPS.row;
  }
}
