import { DEFAULT_FILTERS, mergeFilters } from './job-filters';

test.each([
  [{ dateFrom: '2027-03-15' }, '2027-03-15', '2027-03-20'],
  [{ dateFrom: '2027-04-01' }, '2027-04-01', '2027-04-01'],
  [{ dateTo: '2027-03-01' }, '2027-03-01', '2027-03-01'],
])(
  'mergeFilters keeps the date range in order after %j',
  (changes, dateFrom, dateTo) => {
    const filters = {
      ...DEFAULT_FILTERS,
      dateFrom: '2027-03-10',
      dateTo: '2027-03-20',
    };

    expect(mergeFilters(filters, changes)).toMatchObject({ dateFrom, dateTo });
  },
);
