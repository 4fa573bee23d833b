export function resetPassword(httpClient, fields) {
  return httpClient.post('/auth/reset-password', fields);
}

export function deleteDeactivatedAccount(httpClient, fields) {
  return httpClient.post('/auth/delete-account', fields);
}

export function updateProfile(httpClient, fields) {
  return httpClient.patch('/me', fields);
}

export function updatePassword(httpClient, fields) {
  return httpClient.post('/me/password', fields);
}

export function deleteAccount(httpClient, fields) {
  return httpClient.delete('/me', { data: fields });
}

export function updateOrganization(httpClient, fields) {
  return httpClient.patch('/organization', fields);
}
