import { setImmediate } from 'node:timers/promises';
import {
  DEFECT_STATUS,
  ITEM_RESULT,
  PHOTO_STATUS,
  RESOLUTION_TYPE_LABELS,
  SERVICE_STATUS_LABELS,
} from '@rigwalk/common';
import drawPhoto, { MAX_PHOTO_BLOCK_HEIGHT } from './drawPhoto.js';
import {
  drawParagraph,
  drawRow,
  drawRule,
  drawSectionHeading,
  measureParagraph,
  reserveHeight,
} from './pdfLayout.js';
import { CONTENT_LEFT, GAPS, PDF_COLORS, TEXT_STYLES } from './pdfTheme.js';
import { createSignatureLines, getDriverSignature } from './signatureLines.js';

// The defect's title and the first lines of its note.
const MIN_DEFECT_HEIGHT = 60;
// The defect's title, the heading of its resolution and its row of signatures.
const FIXED_DEFECT_HEIGHT = 125;

function createStatusLine(text, color) {
  return { text, style: { ...TEXT_STYLES.strong, color } };
}

export const DEFECT_STATUS_LINES = {
  [DEFECT_STATUS.OPEN]: createStatusLine(
    SERVICE_STATUS_LABELS.certification_required,
    PDF_COLORS.defect,
  ),
  [DEFECT_STATUS.RESOLVED]: createStatusLine(
    SERVICE_STATUS_LABELS.acknowledgment_required,
    PDF_COLORS.pending,
  ),
  [DEFECT_STATUS.ACKNOWLEDGED]: createStatusLine('Signed off', PDF_COLORS.pass),
};

function drawSeparator(pdf) {
  pdf.y += GAPS.block;
  drawRule(pdf);
  pdf.y += GAPS.block;
}

function drawDescription(pdf, { title, status, note }) {
  reserveHeight(pdf, MIN_DEFECT_HEIGHT);
  drawRow(pdf, [
    { widthFraction: 0.75, lines: [{ text: title, style: TEXT_STYLES.strong }] },
    { widthFraction: 0.25, align: 'right', lines: [DEFECT_STATUS_LINES[status]] },
  ]);
  drawParagraph(pdf, note, TEXT_STYLES.body);
}

function drawResolution(pdf, defect, formatTime) {
  const headingParts = [
    RESOLUTION_TYPE_LABELS[defect.resolution_type],
    formatTime(defect.resolved_at),
    defect.mechanic_name && `Mechanic: ${defect.mechanic_name}`,
  ];
  pdf.y += GAPS.row;
  drawParagraph(pdf, headingParts.filter(Boolean).join(' · '), TEXT_STYLES.label);
  drawParagraph(pdf, defect.resolution_note, TEXT_STYLES.body);
  if (defect.resolution_note_amended_at) {
    drawParagraph(
      pdf,
      `Note amended ${formatTime(defect.resolution_note_amended_at)}`,
      TEXT_STYLES.caption,
    );
  }
}

function drawDefectSignatures(pdf, { inspection, defect, formatTime }) {
  const signatures = [
    getDriverSignature(inspection),
    {
      role: 'Carrier’s certification',
      name: defect.resolution_signature_name,
      signedAt: defect.resolved_at,
      statement: defect.resolution_statement,
    },
    {
      role: 'Next driver’s sign-off',
      name: defect.acknowledgment_signature_name,
      signedAt: defect.acknowledged_at,
      statement: defect.acknowledgment_statement,
    },
  ];
  pdf.y += GAPS.block;
  drawRow(
    pdf,
    signatures.map((signature) => ({
      widthFraction: 1 / signatures.length,
      lines: createSignatureLines(signature, formatTime),
    })),
  );
}

function estimateDefectHeight(pdf, { note, resolution_note, photo_status }) {
  const notesHeight = measureParagraph(pdf, `${note}\n${resolution_note ?? ''}`, TEXT_STYLES.body);
  const photoHeight = photo_status === PHOTO_STATUS.STORED ? MAX_PHOTO_BLOCK_HEIGHT : 0;
  return FIXED_DEFECT_HEIGHT + notesHeight + photoHeight;
}

/** Draws each defect that inspection reports, with its resolution and three signatures. */
export async function drawReportedDefects(pdf, inspection, { formatTime, readPhotoBytes }) {
  const defects = inspection.item_results.filter(({ result }) => result === ITEM_RESULT.DEFECT);
  for (const [index, defect] of defects.entries()) {
    await setImmediate();
    if (index === 0) {
      drawSectionHeading(pdf, `Defects (${defects.length})`);
    } else {
      drawSeparator(pdf);
      // Keeps the signatures on the page of the defect that they certify.
      reserveHeight(pdf, estimateDefectHeight(pdf, defect));
    }
    drawDescription(pdf, {
      title: `${index + 1}. ${defect.item_label} (${defect.section})`,
      status: defect.defect_status,
      note: defect.note,
    });
    if (defect.defect_id !== defect.id) {
      drawParagraph(
        pdf,
        `Repeat report. First reported ${formatTime(defect.reported_at)}`,
        TEXT_STYLES.caption,
      );
    }
    await drawPhoto(pdf, defect, { x: CONTENT_LEFT, readPhotoBytes });
    if (defect.resolved_at) {
      drawResolution(pdf, defect, formatTime);
    }
    for (const earlierNote of defect.earlier_resolution_notes) {
      drawParagraph(pdf, `Earlier note: ${earlierNote}`, TEXT_STYLES.caption);
    }
    drawDefectSignatures(pdf, { inspection, defect, formatTime });
  }
}

/** Draws the defects of earlier reports that the signature on inspection acknowledges. */
export function drawAcknowledgedDefects(pdf, inspection, { formatTime }) {
  const defects = inspection.acknowledged_defects;
  if (defects.length === 0) {
    return;
  }
  drawSectionHeading(pdf, `Previous defects signed off (${defects.length})`);
  for (const defect of defects) {
    drawDescription(pdf, {
      title: `${defect.item_label} (${defect.section})`,
      status: DEFECT_STATUS.ACKNOWLEDGED,
      note: defect.note,
    });
    drawParagraph(pdf, `Reported ${formatTime(defect.reported_at)}`, TEXT_STYLES.caption);
    drawResolution(pdf, defect, formatTime);
    drawSeparator(pdf);
  }
  const signature = {
    ...getDriverSignature(inspection),
    role: 'Next driver’s sign-off',
    statement: defects[0].acknowledgment_statement,
  };
  drawRow(pdf, [{ widthFraction: 2 / 3, lines: createSignatureLines(signature, formatTime) }]);
}
