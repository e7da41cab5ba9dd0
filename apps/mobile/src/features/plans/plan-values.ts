import { z } from 'zod';

import { zJobType } from '@/api/generated/zod.gen';
import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '@/domain/plans';
import { jobSchema } from '@/features/job-admin/job-values';

export const DEFAULT_INTERVAL_DAYS = 30;

const INTERVAL_MESSAGE = `Enter a whole number of days, from ${MIN_INTERVAL_DAYS} to ${MAX_INTERVAL_DAYS}.`;

export const intervalSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, INTERVAL_MESSAGE)
  .transform(Number)
  .pipe(
    z
      .number()
      .min(MIN_INTERVAL_DAYS, INTERVAL_MESSAGE)
      .max(MAX_INTERVAL_DAYS, INTERVAL_MESSAGE),
  );

export const planSchema = jobSchema
  .pick({ liftId: true, templateId: true, assigneeUid: true })
  .extend({
    jobType: zJobType,
    intervalDays: intervalSchema,
    startDate: z.string(),
  });

export type PlanInput = z.input<typeof planSchema>;
export type PlanValues = z.output<typeof planSchema>;

export const bulkPlanSchema = planSchema
  .omit({ liftId: true, startDate: true })
  .extend({ earliestVisitDate: z.string() });

export type BulkPlanInput = z.input<typeof bulkPlanSchema>;
export type BulkPlanValues = z.output<typeof bulkPlanSchema>;
