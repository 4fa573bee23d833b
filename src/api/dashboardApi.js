export function getDashboard(httpClient) {
  return httpClient.get('/dashboard');
}
