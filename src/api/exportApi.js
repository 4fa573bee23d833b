export function getExportCount(httpClient, params) {
  return httpClient.get('/export/count', { params });
}
