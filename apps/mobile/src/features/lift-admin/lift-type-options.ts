import { zLiftType } from '@/api/generated/zod.gen';
import { LIFT_TYPE_LABELS } from '@/domain/labels';

export const LIFT_TYPE_OPTIONS = zLiftType.options.map((value) => ({
  value,
  label: LIFT_TYPE_LABELS[value],
}));
