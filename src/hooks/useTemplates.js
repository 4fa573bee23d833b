import { useQuery } from '@tanstack/react-query';
import listAllItems from '../api/listAllItems';
import { createTemplate, getTemplate, listTemplates, updateTemplate } from '../api/templateApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useHttpClient } from '../context/SessionContext';
import useApiMutation from './useApiMutation';
import usePagedQuery from './usePagedQuery';

const AFFECTED_QUERY_KEYS = [QUERY_KEY.TEMPLATES, QUERY_KEY.OFFLINE_CACHE];

/** params are the query parameters of GET /templates. */
export function useTemplateList(params) {
  return usePagedQuery({
    queryKey: [QUERY_KEY.TEMPLATES, 'list'],
    listPage: listTemplates,
    params,
  });
}

export function useDefaultTemplates() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: [QUERY_KEY.TEMPLATES, 'all'],
    queryFn: () => listAllItems(httpClient, listTemplates),
    select: (templates) => templates.filter((template) => template.is_default),
  });
}

export function useTemplate(templateId) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: [QUERY_KEY.TEMPLATES, 'detail', templateId],
    queryFn: () => getTemplate(httpClient, templateId),
    // An edit that starts from a cached version would end in version_conflict.
    gcTime: 0,
  });
}

export function useFetchTemplate() {
  const httpClient = useHttpClient();
  return (templateId) => getTemplate(httpClient, templateId);
}

export function useCreateTemplate() {
  return useApiMutation(createTemplate, AFFECTED_QUERY_KEYS);
}

export function useUpdateTemplate() {
  return useApiMutation(updateTemplate, AFFECTED_QUERY_KEYS);
}
