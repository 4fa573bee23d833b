export function listInviteCodes(httpClient, params) {
  return httpClient.get('/invite-codes', { params });
}

export function createInviteCode(httpClient, role) {
  return httpClient.post('/invite-codes', { role });
}

export function revokeInviteCode(httpClient, code) {
  return httpClient.delete(`/invite-codes/${code}`);
}
