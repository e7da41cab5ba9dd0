import type { IconName } from '@/components/ui';
import { isUnstarted, type JobSummary } from '@/domain/job-view';

import type { BulkChange } from './bulk-requests';

export type BulkAction = BulkChange['action'];

interface BulkActionDefinition {
  verb: string;
  resultLabel: string;
  icon: IconName;
  acceptsJob: (job: JobSummary) => boolean;
}

export const BULK_ACTIONS: Record<BulkAction, BulkActionDefinition> = {
  assign: {
    verb: 'Assign',
    resultLabel: 'Assigned',
    icon: 'person-add',
    acceptsJob: (job) => isUnstarted(job) || job.status === 'in_progress',
  },
  reschedule: {
    verb: 'Reschedule',
    resultLabel: 'Rescheduled',
    icon: 'calendar',
    acceptsJob: isUnstarted,
  },
  close: {
    verb: 'Close',
    resultLabel: 'Closed',
    icon: 'checkmark-done',
    acceptsJob: (job) => job.status === 'signed',
  },
};
