import { buildAgenda, type Agenda } from '@/domain/agenda';
import { useAssignedJobs } from '@/features/jobs/queries';
import { useCalendar } from '@/features/session/clock';

export function useAgenda(): Agenda {
  return buildAgenda(useAssignedJobs(), useCalendar());
}
