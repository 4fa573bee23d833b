import {
  DEFECT_STATUS,
  formatInteger,
  formatVehicleName,
  FUEL_LEVEL_LABELS,
  INSPECTION_TYPE_LABELS,
  ODOMETER_LABELS,
  VEHICLE_TYPE_LABELS,
} from '@rigwalk/common';
import { DEFECT_STATUS_LINES } from './drawDefects.js';
import { drawRow, drawRule } from './pdfLayout.js';
import { GAPS, PDF_COLORS, TEXT_STYLES } from './pdfTheme.js';

const LETTERHEAD_RULE_THICKNESS = 2.5;
const NOT_RECORDED_TEXT = 'Not recorded';

export function formatReportTitle(inspection) {
  return `${formatVehicleName(inspection)} · ${INSPECTION_TYPE_LABELS[inspection.type]}`;
}

function drawLetterhead(pdf, { name, usdot_number }) {
  const titleLines = [
    { text: 'Driver Vehicle Inspection Report', style: TEXT_STYLES.title },
    { text: '49 CFR 396.11 and 396.13', style: TEXT_STYLES.note },
  ];
  const carrierLines = [
    { text: 'Motor carrier', style: TEXT_STYLES.label },
    { text: name, style: TEXT_STYLES.heading },
  ];
  if (usdot_number) {
    carrierLines.push({ text: `USDOT ${usdot_number}`, style: TEXT_STYLES.body });
  }
  drawRow(pdf, [
    { widthFraction: 0.62, lines: titleLines },
    { widthFraction: 0.38, align: 'right', lines: carrierLines },
  ]);
  pdf.y += GAPS.row;
  drawRule(pdf, { color: PDF_COLORS.brand, thickness: LETTERHEAD_RULE_THICKNESS });
  pdf.y += GAPS.section;
}

/** The report's outcome is the status of the defect that has progressed least. */
function createOutcomeLine({ defect_count, item_results }) {
  if (defect_count === 0) {
    return { text: '✓ No defects', style: { ...TEXT_STYLES.subtitle, color: PDF_COLORS.pass } };
  }
  const earliestStatus = [
    DEFECT_STATUS.OPEN,
    DEFECT_STATUS.RESOLVED,
    DEFECT_STATUS.ACKNOWLEDGED,
  ].find((status) => item_results.some((itemResult) => itemResult.defect_status === status));
  const { text, style } = DEFECT_STATUS_LINES[earliestStatus];
  return {
    text: `${defect_count} ${defect_count === 1 ? 'defect' : 'defects'} · ${text}`,
    style: { ...TEXT_STYLES.subtitle, color: style.color },
  };
}

function drawFieldRow(pdf, valuesByLabel) {
  pdf.y += GAPS.row;
  drawRule(pdf);
  pdf.y += GAPS.row + GAPS.line;
  const fields = Object.entries(valuesByLabel);
  drawRow(
    pdf,
    fields.map(([label, value]) => ({
      widthFraction: 1 / fields.length,
      lines: [
        { text: label, style: TEXT_STYLES.label },
        { text: value, style: TEXT_STYLES.body },
      ],
    })),
  );
}

export default function drawSummary(pdf, inspection, { organization, formatTime }) {
  drawLetterhead(pdf, organization);
  drawRow(pdf, [
    {
      widthFraction: 0.5,
      lines: [{ text: formatReportTitle(inspection), style: TEXT_STYLES.subtitle }],
    },
    { widthFraction: 0.5, align: 'right', lines: [createOutcomeLine(inspection)] },
  ]);
  drawFieldRow(pdf, {
    'Date and time': formatTime(inspection.submitted_at),
    Driver: inspection.driver_name,
    VIN: inspection.vin ?? NOT_RECORDED_TEXT,
  });
  drawFieldRow(pdf, {
    [`Odometer (${ODOMETER_LABELS[inspection.type]})`]: formatInteger(inspection.odometer),
    'Fuel level': FUEL_LEVEL_LABELS[inspection.fuel_level],
    'Vehicle type': VEHICLE_TYPE_LABELS[inspection.vehicle_type],
  });
}
