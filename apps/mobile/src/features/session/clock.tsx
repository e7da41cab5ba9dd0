import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import {
  getLocalDate,
  resolveTimeZone,
  type FirmCalendar,
} from '@/domain/dates';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';

import { useFirm, useSession } from './context';

const TICK_INTERVAL_MS = 15_000;

const CalendarContext = createContext<FirmCalendar | null>(null);

/** Returns the server-corrected time, and renders again as it passes. */
export function useNowMs(): number {
  const { engine } = useSession();
  const [nowMs, setNowMs] = useState(() => engine.getTimeMs());
  useForegroundEffect(() => setNowMs(engine.getTimeMs()));
  useEffect(() => {
    const interval = setInterval(
      () => setNowMs(engine.getTimeMs()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [engine]);
  return nowMs;
}

export function CalendarProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const firm = useFirm();
  const timeZone = useMemo(
    () => resolveTimeZone(firm.timeZone),
    [firm.timeZone],
  );
  const today = getLocalDate(useNowMs(), timeZone);
  const calendar = useMemo(() => ({ timeZone, today }), [timeZone, today]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

/** Returns the firm's time zone and date, and renders again at the firm's midnight. */
export function useCalendar(): FirmCalendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar requires a CalendarProvider');
  return calendar;
}
