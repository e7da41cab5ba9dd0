import { discardRows, retryQueue } from '@/sync/outbox-actions';

import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';
import { isRowOfChange } from '../work-record';

export const SYNC_STATUS_ACTIONS: Action[] = [
  { weight: 5, run: retryEntry },
  { weight: 2, run: discardEntry },
];

function retryEntry({ random }: Simulation, phone: SimulatedPhone) {
  const group = random.pickItem(phone.listAttentionGroups());
  if (!group) return;
  const [{ queueKey, state, mutation }] = group.rows;

  retryQueue(phone.engine, queueKey);

  return `${phone.name} retries a ${state} ${mutation.type}`;
}

function discardEntry({ random, record }: Simulation, phone: SimulatedPhone) {
  const group = random.pickItem(phone.listAttentionGroups());
  // After a kill between its writes, the record could not tell what was discarded.
  if (!group || phone.writesUntilKill < Infinity) return;

  discardRows(phone.engine, group.rows);

  const changes = record.changes.filter(
    (change) =>
      change.phone === phone &&
      group.rows.some((row) => isRowOfChange(row, change)),
  );
  for (const change of changes) change.isDiscarded = true;
  return `${phone.name} discards ${changes.map(({ marker }) => marker).join(', ')}`;
}
