import { z } from 'zod';

import { zLiftCreate, zLiftType } from '@/api/generated/zod.gen';
import { createNameSchema } from '@/domain/field-schemas';

const floorCountSchema = zLiftCreate.shape.floorsServed.unwrap().unwrap();

function isFloorCount(text: string): boolean {
  return /^\d+$/.test(text) && floorCountSchema.safeParse(Number(text)).success;
}

export const liftSchema = z.object({
  buildingId: z.string().min(1, 'Choose the building.'),
  name: createNameSchema("Enter the lift's name."),
  type: zLiftType
    .nullable()
    .pipe(z.enum(zLiftType.options, 'Choose the type of lift.')),
  manufacturer: z.string().trim(),
  floorsServed: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || isFloorCount(text),
      `Enter a whole number from ${floorCountSchema.minValue} to ${floorCountSchema.maxValue}.`,
    )
    .transform((text) => (text === '' ? null : Number(text))),
  registrationNumber: z.string().trim(),
  lastInspectionAt: z.string().nullable(),
  nextDueAt: z.string().nullable(),
  certificateExpiresAt: z.string().nullable(),
});

type LiftInput = z.input<typeof liftSchema>;
export type LiftValues = z.output<typeof liftSchema>;

export function buildLiftInput(values: Partial<LiftValues>): LiftInput {
  return {
    buildingId: values.buildingId ?? '',
    name: values.name ?? '',
    type: values.type ?? null,
    manufacturer: values.manufacturer ?? '',
    floorsServed: String(values.floorsServed ?? ''),
    registrationNumber: values.registrationNumber ?? '',
    lastInspectionAt: values.lastInspectionAt ?? null,
    nextDueAt: values.nextDueAt ?? null,
    certificateExpiresAt: values.certificateExpiresAt ?? null,
  };
}
