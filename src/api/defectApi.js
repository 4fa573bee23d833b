export function listDefects(httpClient, params) {
  return httpClient.get('/defects', { params });
}

/** Resolves to the updated inspection. */
export function postResolution(httpClient, { inspectionId, resolution }) {
  return httpClient.post(`/inspections/${inspectionId}/resolve`, resolution);
}

/** Resolves to the updated inspection. */
export function patchResolutionNote(httpClient, { inspectionId, amendment }) {
  return httpClient.patch(`/inspections/${inspectionId}`, amendment);
}
