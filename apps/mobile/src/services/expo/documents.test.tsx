import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('pdf');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
});

test('sharePdf shares the printed file under a safe name', async () => {
  await documents.sharePdf('<p>Label</p>', 'East 1/2.pdf');

  expect(getSharedFile().name).toBe('East-1-2.pdf');
  expect(await getSharedFile().text()).toBe('pdf');
});

test('shareCsv writes UTF-8', async () => {
  await documents.shareCsv('é', 'lifts.csv');

  expect([...(await getSharedFile().bytes())]).toEqual([0xc3, 0xa9]);
});

test('printHtml resolves when the user closes the iOS dialog', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(documents.printHtml('<p>Label</p>')).resolves.toBeUndefined();
});

test('pickDocument returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeNull();
});

test('sharePdf keeps the non-Latin letters of a name', async () => {
  await documents.sharePdf('<p>Sheet</p>', 'Лифт 2.pdf');

  expect(decodeURI(getSharedFile().name)).toBe('Лифт-2.pdf');
});

test("a PDF is rendered on A4 with the document's margins", async () => {
  const html = '<style>@page { size: A4; margin: 25.4mm 0 }</style>';

  await documents.sharePdf(html, 'sheet.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html,
    width: 595,
    height: 842,
    margins: { top: 72, right: 0, bottom: 72, left: 0 },
    textZoom: 100,
  });
});
