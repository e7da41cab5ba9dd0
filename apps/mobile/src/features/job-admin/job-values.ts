import { z } from 'zod';

import type { JobUpdate } from '@/api/generated';
import { zJobType } from '@/api/generated/zod.gen';
import { formatTime, getLocalDate, getTimestamp } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { MAX_NOTE_LENGTH } from '@/domain/limits';

export const DEFAULT_JOB_TIME = '09:00';

export const jobSchema = z.object({
  liftId: z.string().min(1, 'Choose a lift.'),
  type: zJobType,
  templateId: z.string().min(1, 'Choose a checklist.'),
  assigneeUid: z.string().nullable(),
  date: z.string().nullable(),
  time: z.string(),
  instructions: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});

export type JobValues = z.infer<typeof jobSchema>;

export const EMPTY_JOB_VALUES: JobValues = {
  liftId: '',
  type: 'routine',
  templateId: '',
  assigneeUid: null,
  date: null,
  time: DEFAULT_JOB_TIME,
  instructions: '',
};

export function getJobValues(job: JobSummary, timeZone: string): JobValues {
  const { liftId, type, templateId, assigneeUid, scheduledAt } = job;
  return {
    liftId,
    type,
    templateId,
    assigneeUid,
    date: scheduledAt && getLocalDate(scheduledAt, timeZone),
    time: scheduledAt ? formatTime(scheduledAt, timeZone) : DEFAULT_JOB_TIME,
    instructions: job.instructions.trim(),
  };
}

/** Returns the request fields that can still change after a job is created. */
export function getEditableFields(
  { assigneeUid, date, time, instructions }: JobValues,
  timeZone: string,
): Required<JobUpdate> {
  return {
    assigneeUid,
    scheduledAt: date && getTimestamp(date, time, timeZone),
    instructions,
  };
}
