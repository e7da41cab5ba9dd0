import type { Severity } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';
import {
  formatShortDate,
  getLocalDate,
  type FirmCalendar,
} from '@/domain/dates';
import { SEVERITY_LABELS } from '@/domain/labels';
import { MAX_NAME_LENGTH } from '@/domain/limits';

export const SEVERITY_APPEARANCES: Record<Severity, StatusAppearance> = {
  unsafe: {
    label: SEVERITY_LABELS.unsafe,
    icon: 'warning',
    colorRole: 'danger',
  },
  repair_soon: {
    label: SEVERITY_LABELS.repair_soon,
    icon: 'build',
    colorRole: 'warning',
  },
  monitor: { label: SEVERITY_LABELS.monitor, icon: 'eye', colorRole: 'info' },
};

export const RESOLVED_APPEARANCE: StatusAppearance = {
  label: 'Resolved',
  icon: 'checkmark-circle',
  colorRole: 'success',
};

export const FIXED_APPEARANCE = { ...RESOLVED_APPEARANCE, label: 'Fixed' };

/** Returns "today" or "on 9 Dec". */
export function formatDayPhrase(
  timestamp: string,
  { timeZone, today }: FirmCalendar,
): string {
  const date = getLocalDate(timestamp, timeZone);
  return date === today ? 'today' : `on ${formatShortDate(date, today)}`;
}

/** An item's text describes a working lift, so it never names a defect by itself. */
export function describeFailedItem(itemText: string): string {
  return `Failed: ${itemText}`;
}

export function getDefectTitles({
  itemText,
  note,
}: {
  itemText: string;
  note: string;
}): {
  title: string;
  subtitle?: string;
} {
  const failure = describeFailedItem(itemText);
  return note.trim()
    ? { title: note.trim(), subtitle: failure }
    : { title: failure };
}

/** A long note is shown as a paragraph instead of a title. */
export function isLongNote(note: string): boolean {
  return note.length > MAX_NAME_LENGTH;
}
