import { liftSchema } from './lift-schema';

const { floorsServed } = liftSchema.shape;

test.each([
  ['', null],
  [' 1 ', 1],
  ['300', 300],
])('floorsServed parses %j as %j', (text, expected) => {
  expect(floorsServed.parse(text)).toBe(expected);
});

test.each(['0', '301', '2.5', '-1', '1e2', 'nine'])(
  'floorsServed rejects %j',
  (text) => {
    expect(floorsServed.safeParse(text).error.issues[0].message).toBe(
      'Enter a whole number from 1 to 300.',
    );
  },
);
