// Validation and SQLite calls block the JavaScript thread, so a pull runs in short steps.
import { z } from 'zod';

import { zSyncResponse } from '@/api/generated/zod.gen';

const RECORDS_PER_STEP = 200;

type Step = () => void;

export function splitIntoSteps<Item>(
  items: Item[],
  processChunk: (chunk: Item[]) => void,
): Step[] {
  const steps = [];
  for (let start = 0; start < items.length; start += RECORDS_PER_STEP)
    steps.push(() =>
      processChunk(items.slice(start, start + RECORDS_PER_STEP)),
    );
  return steps;
}

/** Yields after each step, so that frames and taps are handled in between. */
export async function runSteps(
  steps: Step[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const [index, runStep] of steps.entries()) {
    runStep();
    onProgress((index + 1) / steps.length);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/** Validates the fields of a pull that are not lists, and returns the steps for the lists. */
export function listValidationSteps(body: unknown): Step[] {
  const fields = z.record(z.string(), z.unknown()).parse(body);
  const steps = [];
  for (const [name, schema] of Object.entries(zSyncResponse.shape)) {
    const value = fields[name];
    if (Array.isArray(value))
      steps.push(...splitIntoSteps(value, (chunk) => schema.parse(chunk)));
    else schema.parse(value);
  }
  return steps;
}
