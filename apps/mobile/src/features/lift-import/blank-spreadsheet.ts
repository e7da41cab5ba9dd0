import type { CsvExport } from '@/api/generated';

// lift-import.test.tsx compares these with the server's fields.
const HEADERS = [
  'Lift',
  'Building',
  'Address',
  'Type',
  'Manufacturer',
  'Floors',
  'Registration number',
  'Last inspection',
  'Next due',
  'Certificate expiry',
  'Contact name',
  'Contact e-mail',
  'Contact phone',
];

export const BLANK_SPREADSHEET: CsvExport = {
  fileName: 'sheave-lifts.csv',
  // The byte order mark makes Excel read and save the file as UTF-8.
  content: `\uFEFF${HEADERS.join(',')}\r\n`,
};
