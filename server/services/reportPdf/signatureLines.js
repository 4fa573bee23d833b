import { PDF_COLORS, TEXT_STYLES } from './pdfTheme.js';

const UNSIGNED_STYLE = { ...TEXT_STYLES.signature, font: 'regular', color: PDF_COLORS.pending };

/** Returns the lines of a drawRow column for one signature. signedAt is null until it is signed. */
export function createSignatureLines({ role, name, signedAt, statement }, formatTime) {
  const roleLine = { text: role, style: TEXT_STYLES.label };
  if (!signedAt) {
    return [roleLine, { text: 'Not signed yet', style: UNSIGNED_STYLE, isUnderlined: true }];
  }
  return [
    roleLine,
    { text: name, style: TEXT_STYLES.signature, isUnderlined: true },
    { text: `Signed ${formatTime(signedAt)}`, style: TEXT_STYLES.label },
    { text: statement, style: TEXT_STYLES.caption },
  ];
}

export function getDriverSignature(inspection) {
  return {
    role: 'Driver’s signature',
    name: inspection.signature_name,
    signedAt: inspection.submitted_at,
    statement: inspection.signature_statement,
  };
}
