import { z } from 'zod';

import type { ImportOptions, ImportPreview } from '@/api/generated';
import { zImportOptions } from '@/api/generated/zod.gen';
import type { PreferenceStorage } from '@/services/types';

const MAX_SAVED_MAPPINGS = 10;

// The date order is not saved: a wrong one would go unnoticed in another file.
const mappingSchema = zImportOptions.pick({ columns: true, liftTypes: true });
const entriesSchema = z.array(
  z.object({ headerKey: z.string(), mapping: mappingSchema }),
);

type Mapping = Pick<ImportOptions, 'columns' | 'liftTypes'>;
type Headers = Pick<ImportPreview, 'columns'>;

export interface MappingStore {
  preferences: PreferenceStorage;
  userId: string;
}

export function hasMapping({ columns, liftTypes }: ImportOptions): boolean {
  return columns !== undefined || liftTypes !== undefined;
}

function getPreferenceKey(userId: string): string {
  return `import-mappings-${userId}`;
}

function getHeaderKey({ columns }: Headers): string {
  return JSON.stringify(columns.map(({ index, header }) => [index, header]));
}

function readEntries({
  preferences,
  userId,
}: MappingStore): z.infer<typeof entriesSchema> {
  try {
    const json = preferences.readPreference(getPreferenceKey(userId));
    return entriesSchema.parse(JSON.parse(json ?? '[]'));
  } catch {
    // Unreadable mappings only cause their questions to be asked again.
    return [];
  }
}

/** Returns the user's latest answers for a table with the same headers, in the same order. */
export function findMapping(
  store: MappingStore,
  headers: Headers,
): Mapping | undefined {
  const headerKey = getHeaderKey(headers);
  return readEntries(store).find((entry) => entry.headerKey === headerKey)
    ?.mapping;
}

export function saveMapping(
  store: MappingStore,
  headers: Headers,
  options: ImportOptions,
): void {
  if (!hasMapping(options)) return;
  const headerKey = getHeaderKey(headers);
  const entries = [
    { headerKey, mapping: mappingSchema.parse(options) },
    ...readEntries(store).filter((entry) => entry.headerKey !== headerKey),
  ];
  try {
    store.preferences.writePreference(
      getPreferenceKey(store.userId),
      JSON.stringify(entries.slice(0, MAX_SAVED_MAPPINGS)),
    );
  } catch {
    // A full disk must not stop an import, which is stored on the server.
  }
}
