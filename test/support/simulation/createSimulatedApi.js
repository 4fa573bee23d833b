import { ApiError } from '../../../src/api/errors.js';

/** An in-memory model of the endpoints that store a report and a photo. */
export default function createSimulatedApi() {
  const submissionsById = new Map();
  const photosByItemId = new Map();

  function storeSubmission(submission) {
    if (!submissionsById.has(submission.id)) {
      submissionsById.set(submission.id, submission);
    }
    return { id: submission.id, received_at: new Date().toISOString() };
  }

  function storePhoto(inspectionId, formData) {
    if (!submissionsById.has(inspectionId)) {
      throw new ApiError(404, { code: 'not_found', message: `Unknown inspection ${inspectionId}` });
    }
    const itemId = formData.get('item_result_id');
    if (!photosByItemId.has(itemId)) {
      photosByItemId.set(itemId, formData.get('photo'));
    }
    return { photo_key: `key-${itemId}` };
  }

  /** Returns the argument of signReport, as far as it has reached the server. */
  function convertToReport({ vehicle_id, item_results }) {
    return {
      vehicleId: vehicle_id,
      photoUris: item_results
        .filter((itemResult) => itemResult.has_photo)
        .map((itemResult) => photosByItemId.get(itemResult.id)),
    };
  }

  return {
    handlePost: (path, body) =>
      path === '/inspections' ? storeSubmission(body) : storePhoto(path.split('/')[2], body),
    listSubmissions: () => [...submissionsById.values()],
    listReports: () => [...submissionsById.values()].map(convertToReport),
    deleteAllData() {
      submissionsById.clear();
      photosByItemId.clear();
    },
  };
}
