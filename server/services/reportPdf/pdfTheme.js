// Lengths are PDF points, 72 to the inch.

export const PAGE_OPTIONS = {
  size: 'LETTER',
  margins: { top: 66, right: 45, bottom: 56, left: 45 },
};
// The letterhead and the header of a later page begin here, in the top margin.
export const HEADER_TOP = 38;
export const CONTENT_LEFT = PAGE_OPTIONS.margins.left;
export const CONTENT_WIDTH = 522;
export const CONTENT_RIGHT = CONTENT_LEFT + CONTENT_WIDTH;

export const GAPS = { line: 2, row: 4, block: 8, section: 14 };

export const PDF_COLORS = {
  brand: '#DC2626',
  text: '#111827',
  secondaryText: '#4B5563',
  divider: '#E5E7EB',
  signatureLine: '#9CA3AF',
  pass: '#047857',
  pending: '#B45309',
  defect: '#B91C1C',
};

export const TEXT_STYLES = {
  title: { font: 'bold', size: 18, color: PDF_COLORS.brand },
  subtitle: { font: 'bold', size: 14, color: PDF_COLORS.text },
  heading: { font: 'bold', size: 11, color: PDF_COLORS.text },
  strong: { font: 'bold', size: 9.5, color: PDF_COLORS.text },
  body: { font: 'regular', size: 9.5, color: PDF_COLORS.text },
  note: { font: 'regular', size: 9, color: PDF_COLORS.secondaryText },
  label: { font: 'bold', size: 7.5, color: PDF_COLORS.secondaryText },
  caption: { font: 'regular', size: 7.5, color: PDF_COLORS.secondaryText },
  signature: { font: 'oblique', size: 12, color: PDF_COLORS.text },
};
