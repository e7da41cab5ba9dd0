import { intervalSchema } from './plan-values';

test.each([
  ['7', true],
  [' 365 ', true],
  ['6', false],
  ['366', false],
  ['7.5', false],
  ['', false],
])('the validity of the interval %j is %j', (text, isValid) => {
  expect(intervalSchema.safeParse(text).success).toBe(isValid);
});
