import type { UseQueryResult } from '@tanstack/react-query';

import { getDashboard, type DashboardResponse } from '@/api/generated';
import { useSession } from '@/features/session/context';
import { useServerQuery } from '@/hooks/use-server-query';

export function useDashboard(): UseQueryResult<DashboardResponse> {
  const { client } = useSession();
  return useServerQuery(['dashboard'], () => getDashboard({ client }));
}
