import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { zAttentionReason } from '@/api/generated/zod.gen';
import { JobListScreen } from '@/features/job-admin/job-list-screen';

export default function JobListRoute(): ReactNode {
  const { attention, assignee } = useLocalSearchParams<{
    attention?: string;
    assignee?: string;
  }>();
  return (
    <JobListScreen
      key={`${attention}:${assignee}`}
      attention={zAttentionReason.safeParse(attention).data}
      initialAssigneeUid={z.uuid().safeParse(assignee).data}
    />
  );
}
