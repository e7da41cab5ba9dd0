import type { Database } from './database';
import { pullState } from './schema';

export type PullState = Omit<typeof pullState.$inferSelect, 'id'>;

/** Returns null until the first pull has been stored. */
export function readPullState(database: Database): PullState | null {
  return database.select().from(pullState).all()[0] ?? null;
}

export function writePullState(database: Database, state: PullState): void {
  database
    .insert(pullState)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: pullState.id, set: state })
    .run();
}

export function clearPullCursor(database: Database): void {
  database.update(pullState).set({ cursor: null }).run();
}
