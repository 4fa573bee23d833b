export function listDefects(httpClient, params) {
  return httpClient.get('/defects', { params });
}
