import { DEFECT_STATUS, RESOLUTION_TYPE_LABELS } from '@rigwalk/common';

function listReportEvents(inspection, { id, defect_id, reported_at }) {
  const report = {
    status: DEFECT_STATUS.OPEN,
    signatureName: inspection.signature_name,
    occurredAt: inspection.submitted_at,
  };
  if (defect_id === id) {
    return [{ ...report, title: 'Reported' }];
  }

  const repeatedReport = { ...report, title: 'Reported again' };
  // An unsent record has its own signing time in place of the first report's.
  if (reported_at === inspection.submitted_at) {
    return [repeatedReport];
  }
  return [
    { status: DEFECT_STATUS.OPEN, title: 'First reported', occurredAt: reported_at },
    repeatedReport,
  ];
}

/** Returns the history of a defect result. An event's status is the one that it gave the defect. */
export default function listDefectEvents(inspection, itemResult) {
  const resolution = {
    status: DEFECT_STATUS.RESOLVED,
    title: RESOLUTION_TYPE_LABELS[itemResult.resolution_type],
    signatureName: itemResult.resolution_signature_name,
    occurredAt: itemResult.resolved_at,
    statement: itemResult.resolution_statement,
    note: itemResult.resolution_note,
    noteAmendedAt: itemResult.resolution_note_amended_at,
    earlierNotes: itemResult.earlier_resolution_notes,
    mechanicName: itemResult.mechanic_name,
  };
  const acknowledgment = {
    status: DEFECT_STATUS.ACKNOWLEDGED,
    title: 'Driver sign-off',
    signatureName: itemResult.acknowledgment_signature_name,
    occurredAt: itemResult.acknowledged_at,
    statement: itemResult.acknowledgment_statement,
  };

  return [...listReportEvents(inspection, itemResult), resolution, acknowledgment].filter(
    (event) => event.occurredAt,
  );
}
