import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import {
  getLocalDate,
  resolveTimeZone,
  type FirmCalendar,
} from '@/domain/dates';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';

import { useFirm, useSession } from './context';

const TICK_INTERVAL_MS = 15_000;

const ClockContext = createContext<StoreApi<number> | null>(null);
const CalendarContext = createContext<FirmCalendar | null>(null);

/** Runs one server-corrected clock, so that all screens change on the same tick. */
export function ClockProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { engine } = useSession();
  const [clock] = useState(() => createStore(() => engine.getTimeMs()));
  useForegroundEffect(() => clock.setState(engine.getTimeMs()));
  useEffect(() => {
    const interval = setInterval(
      () => clock.setState(engine.getTimeMs()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [clock, engine]);

  const firm = useFirm();
  const timeZone = useMemo(
    () => resolveTimeZone(firm.timeZone),
    [firm.timeZone],
  );
  const today = useStore(clock, (nowMs) => getLocalDate(nowMs, timeZone));
  const calendar = useMemo(() => ({ timeZone, today }), [timeZone, today]);
  return (
    <ClockContext value={clock}>
      <CalendarContext value={calendar}>{children}</CalendarContext>
    </ClockContext>
  );
}

/** Derives a value from the time, and renders again only when that value changes. */
export function useClock<Selection>(
  select: (nowMs: number) => Selection,
): Selection {
  const clock = use(ClockContext);
  if (!clock) throw new Error('useClock requires a ClockProvider');
  return useStore(clock, select);
}

export function useNowMs(): number {
  return useClock((nowMs) => nowMs);
}

/** Returns the firm's time zone and date, and renders again at the firm's midnight. */
export function useCalendar(): FirmCalendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar requires a ClockProvider');
  return calendar;
}
