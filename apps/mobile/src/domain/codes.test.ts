import { parseLiftCode } from './codes';

test.each([
  [' 7k3m-9qxd ', '7K3M9QXD'],
  ['7K3M OILD', '7K3M011D'],
  ['Ab-cdEFghIJklMNopQR_12', 'Ab-cdEFghIJklMNopQR_12'],
  ['7K3M', null],
  ['https://example.com', null],
])('parseLiftCode(%j) is %j', (text, expectedCode) => {
  expect(parseLiftCode(text)).toBe(expectedCode);
});
