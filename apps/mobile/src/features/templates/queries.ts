import type { UseQueryResult } from '@tanstack/react-query';

import * as api from '@/api/generated';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import {
  SERVER_KEY,
  usePagedQuery,
  useServerQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';

const TEMPLATE_KEY = 'template';

export function useTemplates(
  search: string,
): PagedQueryResult<Page<api.TemplateDetailResponse>> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['template-list', search],
    fetchPage: (cursor) =>
      api.listTemplates({ client, query: { search, cursor } }),
  });
}

/** Fetches nothing while `id` is null. */
export function useTemplate(
  id: string | null,
): UseQueryResult<api.TemplateDetailResponse> {
  const { client } = useSession();
  return useServerQuery(
    [TEMPLATE_KEY, id],
    () => api.getTemplate({ client, path: { id: id ?? '' } }),
    { isEnabled: id !== null },
  );
}

export function useTemplateVersions(
  id: string,
): PagedQueryResult<Page<api.TemplateResponse>> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['template-version-list', id],
    fetchPage: (cursor) =>
      api.listTemplateVersions({ client, path: { id }, query: { cursor } }),
  });
}

export function useTemplateVersion(
  id: string,
  version: number,
): UseQueryResult<api.TemplateResponse> {
  const { client } = useSession();
  return useServerQuery(['template-version', id, version], () =>
    api.getTemplateVersion({ client, path: { id, version } }),
  );
}

interface TemplateSave extends Pick<
  api.TemplateResponse,
  'id' | 'name' | 'items'
> {
  isNew: boolean;
}

export function useSaveTemplate(): ServerMutation<
  api.TemplateDetailResponse,
  TemplateSave
> {
  const { queryClient } = useSession();
  return useServerMutation({
    async send(client, { id, name, items, isNew }) {
      const template = isNew
        ? await api.createTemplate({ client, body: { id, name, items } })
        : await api.updateTemplate({
            client,
            path: { id },
            body: { name, items },
          });
      // An editor that opens before the refetch must start from this version.
      queryClient.setQueryData([SERVER_KEY, TEMPLATE_KEY, id], template);
      return template;
    },
    getSuccessMessage: ({ version }) => `Saved as version ${version}`,
  });
}

export function useDeleteTemplate(
  id: string,
): ServerMutation<api.DeletionResponse> {
  return useServerMutation({
    send: (client) => api.deleteTemplate({ client, path: { id } }),
    getSuccessMessage: () => 'Template deleted',
    shouldToastError: true,
  });
}
