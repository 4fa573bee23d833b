export function listMembers(httpClient, params) {
  return httpClient.get('/members', { params });
}
