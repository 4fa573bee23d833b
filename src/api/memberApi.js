export function listMembers(httpClient, params) {
  return httpClient.get('/members', { params });
}

export function updateMember(httpClient, { memberId, ...fields }) {
  return httpClient.patch(`/members/${memberId}`, fields);
}

export function createResetCode(httpClient, memberId) {
  return httpClient.post(`/members/${memberId}/reset-code`, {});
}
