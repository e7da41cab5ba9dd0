import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import * as api from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import {
  AMBIGUOUS_CSV,
  importCsv,
  readWorkbook,
  STANDARD_CSV,
} from '@dev/testing/spreadsheets';
import { createFirm, type TestUser } from '@dev/testing/test-firm';
import {
  launchApp,
  launchSignedIn,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { hangRequest, loseRequest, respondWith } from '@tests/test-network';
import { API_URL, type TestPhone } from '@tests/test-phone';

const INVALID_FLOORS_CSV = STANDARD_CSV.replace(',2,', ',many,');
const CORRECTED_CSV = AMBIGUOUS_CSV.replace('03/04', '23/04');

let admin: TestUser;
let phone: TestPhone;

beforeEach(async () => {
  ({ admin } = await createFirm(API_URL));
  phone = await launchSignedIn(admin, '/admin/lifts/import');
});

async function chooseFile(
  content: BlobPart,
  buttonName: string | RegExp = 'Choose a file',
) {
  phone.services.documents.pickDocument.mockResolvedValueOnce({
    name: 'lifts.csv',
    blob: new Blob([content]),
  });
  await pressButton(buttonName);
}

async function mapLiftType(text: string, name: string) {
  const group = within(await screen.findByLabelText(text));
  fireEvent.press(group.getByRole('radio', { name }));
}

async function openLiftTypesQuestion() {
  await chooseFile(AMBIGUOUS_CSV);
  await pressButton('Accept 2 suggestions');
  await pressButton('Continue');
  await screen.findByText('Match the lift types');
}

async function openDateQuestion() {
  await openLiftTypesQuestion();
  await pressButton('Accept 1 suggestion');
  await pressButton('Match the rest');
  await pressButton(/^Platform/);
  await mapLiftType('Escalator', 'Skip these rows');
  await pressButton('Continue');
  await screen.findByText('Which date is 03/04/2024?');
}

/** Confirms the import, and returns the non-empty cells of the server's lifts. */
async function importRows(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText('Import finished');
  const { content } = await api.exportLifts({ client: admin.client });
  const rows = content.trim().split('\r\n').slice(1);
  return rows.map((row) => row.slice(1, -1).split('","').filter(Boolean));
}

describe('choosing a file', () => {
  test('with our own headers leads straight to the counts', async () => {
    await chooseFile(STANDARD_CSV);

    expect(
      await screen.findByLabelText('Lifts: 2 new, 0 updated, 0 unchanged'),
    ).toBeVisible();
  });

  test('over 10 MB is refused without an upload', async () => {
    await chooseFile('x'.repeat(10 * 1024 * 1024 + 1));

    await screen.findByText(/^A file can be at most 10 MB/);
    expect(phone.network.requestLog).not.toContain(
      'POST /lift-imports/preview',
    );
  });

  test("of another kind shows the server's reason", async () => {
    await chooseFile('%PDF-1.7');

    expect(await screen.findByText(/^This file is a PDF/)).toBeVisible();
  });

  test('keeps it for a retry when the upload fails', async () => {
    phone.network.injectFault('POST /lift-imports', loseRequest);
    await chooseFile(STANDARD_CSV);

    await pressButton('Try again');

    expect(await screen.findByText('Import 2 rows')).toBeVisible();
  });

  test('with the same headers as the last keeps its columns and types', async () => {
    await openDateQuestion();

    await chooseFile(CORRECTED_CSV, /lifts\.csv/);

    expect(await screen.findByText('Import 2 rows')).toBeVisible();
  });
});

describe('a corrected file, chosen after a restart', () => {
  beforeEach(async () => {
    await openDateQuestion();
    await launchApp(phone, '/admin/lifts/import');
  });

  test('keeps the columns and types of the earlier import', async () => {
    await chooseFile(CORRECTED_CSV);

    expect(await screen.findByText('Import 2 rows')).toBeVisible();
  });

  test('raises the questions again if the server refuses that mapping', async () => {
    phone.network.injectFault('POST /lift-imports', (request) =>
      fetch(request),
    );
    phone.network.injectFault('POST /lift-imports', respondWith(413));

    await chooseFile(CORRECTED_CSV);

    expect(await screen.findByText('Match the columns')).toBeVisible();
  });
});

describe('the questions', () => {
  test('decide how the rows are imported', async () => {
    await openDateQuestion();
    await pressRadio(/4 Mar 2024/);
    await pressButton('Continue');

    expect(await importRows('Import 2 rows')).toEqual([
      [
        'LS101',
        'Aire Court',
        '3 Dock Street',
        'Hydraulic',
        'LS101',
        '2024-03-04',
      ],
      [
        'LS102',
        'Aire Court',
        '3 Dock Street',
        'Platform',
        'LS102',
        '2024-05-04',
      ],
    ]);
  });

  test('require a column for every required field', async () => {
    await chooseFile(AMBIGUOUS_CSV);

    await pressButton('Continue');

    expect(await screen.findByText('Choose a column for Lift.')).toBeVisible();
  });

  test('offer a suggestion for an optional field without applying it', async () => {
    await chooseFile(STANDARD_CSV.replace('Notes', 'Manuf.'));
    await screen.findByText('Accept 1 suggestion');

    await pressButton('Continue');

    expect(
      await screen.findByText('Lift, Building, Address, Type, Floors'),
    ).toBeVisible();
  });

  test('count a suggested lift type as unmatched until it is accepted', async () => {
    await openLiftTypesQuestion();

    await pressButton('Continue');

    expect(
      await screen.findByText('Match or skip 3 more types.'),
    ).toBeVisible();
  });

  test('leave a suggested lift type out of "Match the rest"', async () => {
    await openLiftTypesQuestion();

    await pressButton('Match the rest');
    await pressButton(/^Platform/);

    expect(await screen.findByText(/^2 of 3 matched/)).toBeVisible();
  });

  test('include the sheet of a workbook with several', async () => {
    await chooseFile(readWorkbook());
    await pressRadio('York');
    await pressButton('Continue');

    expect(await importRows('Import 1 row')).toEqual([
      ['Lift 2', 'Minster View', '8 Goodramgate, York', 'Hydraulic'],
    ]);
  });

  test('refuse an empty sheet', async () => {
    await chooseFile(readWorkbook());
    await pressRadio('Notes');

    await pressButton('Continue');

    expect(await screen.findByText(/^This sheet has no lifts/)).toBeVisible();
  });

  test('keep their answers on going back', async () => {
    await openLiftTypesQuestion();

    await pressButton('Back');

    expect(await screen.findByLabelText('Lift: Reg no (C)')).toBeVisible();
  });

  test('prompt before their answers are discarded', async () => {
    await chooseFile(AMBIGUOUS_CSV);
    await pressButton('Accept 2 suggestions');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('the review', () => {
  test('lets the column match be changed', async () => {
    await chooseFile(STANDARD_CSV);
    await pressButton(/^Columns/);
    await pressButton('Manufacturer: Not imported');
    await pressRadio(/Otis · Stannah/);
    await pressButton('Continue');

    const [firstRow] = await importRows('Import 2 rows');

    expect(firstRow).toContain('Otis');
  });

  test('does not apply an abandoned column edit to the next file', async () => {
    await chooseFile(INVALID_FLOORS_CSV);
    await pressButton(/^Columns/);
    await pressButton('Manufacturer: Not imported');
    await pressRadio(/Otis · Stannah/);
    await pressButton('Back');
    await chooseFile(STANDARD_CSV, /lifts\.csv/);

    const [firstRow] = await importRows('Import 2 rows');

    expect(firstRow).not.toContain('Otis');
  });

  test('locates a problem by row and column', async () => {
    await chooseFile(INVALID_FLOORS_CSV);

    expect(await screen.findByText('Row 3 · Floors (E)')).toBeVisible();
  });

  test('imports only the valid rows of a file with problems', async () => {
    await chooseFile(INVALID_FLOORS_CSV);

    expect(await importRows('Import 1 valid row')).toEqual([
      ['Lift 1', 'Aire Court', '3 Dock Street', 'Traction', '6'],
    ]);
  });

  test('has nothing to import from a file that was imported before', async () => {
    await importCsv(admin, STANDARD_CSV);

    await chooseFile(STANDARD_CSV);

    expect(await screen.findByText('Nothing to import')).toBeVisible();
  });
});

describe('the import', () => {
  test('names its row count while it is busy', async () => {
    await chooseFile(STANDARD_CSV);
    await screen.findByText('Import 2 rows');
    phone.network.injectFault('POST /lift-imports', hangRequest);

    await pressButton('Import 2 rows');

    expect(await screen.findByText('Importing 2 rows…')).toBeVisible();
  });

  test('keeps the file and the answers after a failure', async () => {
    await openDateQuestion();
    await pressRadio(/3 Apr 2024/);
    await pressButton('Continue');
    await screen.findByText('Import 2 rows');
    phone.network.injectFault('POST /lift-imports', loseRequest);
    await pressButton('Import 2 rows');
    await screen.findByText(/Can't reach the server/);

    expect(await importRows('Import 2 rows')).toHaveLength(2);
  });
});

test("the blank spreadsheet has the server's header for every field", async () => {
  const { shareCsv } = phone.services.documents;
  const { fields } = await api.previewLiftImport({
    client: admin.client,
    bodySerializer: serializeMultipart,
    body: { file: new Blob([STANDARD_CSV]) },
  });

  await pressButton(/Get a blank spreadsheet/);

  const expectedHeader = fields.map(({ label }) => label).join(',');
  await waitFor(() =>
    expect(shareCsv).toHaveBeenCalledWith(
      `\uFEFF${expectedHeader}\r\n`,
      'sheave-lifts.csv',
    ),
  );
});
