// The rules of inputs that several forms share, with the messages that users see.
import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits';

export function createNameSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter an e-mail address, such as name@example.com.'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
