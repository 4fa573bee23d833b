export function listVehicles(httpClient, params) {
  return httpClient.get('/vehicles', { params });
}

export function getVehicle(httpClient, vehicleId) {
  return httpClient.get(`/vehicles/${vehicleId}`);
}
