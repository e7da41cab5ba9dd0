import { findDialableNumber } from './phone-number';

test.each([
  ['0113 496 0200', '01134960200'],
  ['+44 (0)113 496 0200', '+441134960200'],
  ['(212) 555-0100', '2125550100'],
  ['030/1234567', '0301234567'],
  ['Tel. 0113 496 0200', '01134960200'],
  ['0113 496 0200 ext. 12', '01134960200'],
  ['0113 496 0200 / 07700 900123', '01134960200'],
  ['0113 496 0200, 07700 900123', '01134960200'],
  ['Ask at reception', null],
])('findDialableNumber(%j) returns %j', (text, expectedNumber) => {
  expect(findDialableNumber(text)).toBe(expectedNumber);
});
