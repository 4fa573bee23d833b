export function listTemplates(httpClient, params) {
  return httpClient.get('/templates', { params });
}
