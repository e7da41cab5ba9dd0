import { computeDueDate, MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from './plans';
import openApi from '../../../api/openapi.json';

test("the interval limits equal the server's", () => {
  expect(
    openApi.components.schemas.PlanCreate.properties.intervalDays,
  ).toMatchObject({ minimum: MIN_INTERVAL_DAYS, maximum: MAX_INTERVAL_DAYS });
});

test.each([
  ['a month end', '2027-01-31', null, '2027-03-02'],
  ['a leap day', '2028-01-31', null, '2028-03-01'],
  ['the end of daylight saving', '2027-01-01', '2027-10-05', '2027-11-04'],
  ['a closing before the start date', '2027-06-01', '2027-05-01', '2027-07-01'],
])('computeDueDate handles %s', (_, startDate, closingDate, expectedDate) => {
  expect(computeDueDate({ startDate, intervalDays: 30 }, closingDate)).toBe(
    expectedDate,
  );
});
