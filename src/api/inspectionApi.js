import { ConnectionError } from './errors';

export function listInspections(httpClient, params) {
  return httpClient.get('/inspections', { params });
}

export function getInspection(httpClient, inspectionId) {
  return httpClient.get(`/inspections/${inspectionId}`);
}

/** Resolves only when the response proves that the server stored this submission. */
export async function postInspection(httpClient, submission) {
  const inspection = await httpClient.post('/inspections', submission);
  if (inspection.id !== submission.id || !inspection.received_at) {
    throw new ConnectionError(`/inspections did not return the record ${submission.id}`);
  }
  return inspection;
}

export function markInspectionReviewed(httpClient, inspectionId) {
  return httpClient.post(`/inspections/${inspectionId}/review`, {});
}
