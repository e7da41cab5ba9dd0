import type { ApiClient } from '@/api/client';
import type { ChangeTopic, Database } from '@/db/database';
import type { AppServices } from '@/services/types';

/** What the sync code needs from one signed-in user's session. */
export interface SyncContext extends Pick<
  AppServices,
  'files' | 'images' | 'network' | 'createId' | 'getDeviceTimeMs'
> {
  userId: string;
  database: Database;
  client: ApiClient;
  /** Has the longer timeout that uploads need. */
  transferClient: ApiClient;
  onChange: (topic: ChangeTopic) => void;
}
