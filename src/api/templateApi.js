export function listTemplates(httpClient, params) {
  return httpClient.get('/templates', { params });
}

export function getTemplate(httpClient, templateId) {
  return httpClient.get(`/templates/${templateId}`);
}

export function createTemplate(httpClient, fields) {
  return httpClient.post('/templates', fields);
}

export function updateTemplate(httpClient, { id, ...fields }) {
  return httpClient.patch(`/templates/${id}`, fields);
}
