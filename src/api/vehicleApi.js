import { UPLOAD_TIMEOUT_MS } from '../config/timeouts';

const IMPORT_REQUEST_CONFIG = {
  headers: { 'Content-Type': 'text/csv' },
  timeout: UPLOAD_TIMEOUT_MS,
};

export function listVehicles(httpClient, params) {
  return httpClient.get('/vehicles', { params });
}

export function getVehicle(httpClient, vehicleId) {
  return httpClient.get(`/vehicles/${vehicleId}`);
}

export function createVehicle(httpClient, fields) {
  return httpClient.post('/vehicles', fields);
}

export function updateVehicle(httpClient, { vehicleId, ...changes }) {
  return httpClient.patch(`/vehicles/${vehicleId}`, changes);
}

export function correctMileage(httpClient, { vehicleId, ...correction }) {
  return httpClient.post(`/vehicles/${vehicleId}/mileage-corrections`, correction);
}

export function listMileageHistory(httpClient, { vehicleId, ...params }) {
  return httpClient.get(`/vehicles/${vehicleId}/mileage-history`, { params });
}

export function previewVehicleImport(httpClient, fileBytes) {
  return httpClient.post('/vehicles/import?dry_run=true', fileBytes, IMPORT_REQUEST_CONFIG);
}

export function importVehicles(httpClient, fileBytes) {
  return httpClient.post('/vehicles/import', fileBytes, IMPORT_REQUEST_CONFIG);
}
