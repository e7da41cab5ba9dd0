import { createLabels } from '@tests/test-labels';

import { buildSheetHtml } from './sheet-html';

const FIRM = { name: 'Northgate Lifts', phone: '0113 496 0100' };

test.each([
  'Northgate Lifts',
  '0113 496 0100',
  'Lift 1',
  'Calder House',
  '7K3M-9QXD',
])('a label carries %s', async (text) => {
  expect(await buildSheetHtml(FIRM, createLabels(1))).toContain(`>${text}<`);
});

test('every text from a user is escaped', async () => {
  const text = '<i>A & B';

  const html = await buildSheetHtml({ name: text, phone: text }, [
    {
      lift: { name: text, qrToken: 'token', shortCode: '7K3M9QXD' },
      building: { name: text, addressText: text },
    },
  ]);

  expect(html.match(/&lt;i&gt;A &amp; B/g)).toHaveLength(5);
});

test('a page holds eight labels', async () => {
  const html = await buildSheetHtml(FIRM, createLabels(17));

  const pages = html.split('<section').slice(1);
  expect(pages.map((page) => page.match(/<article/g).length)).toEqual([
    8, 8, 1,
  ]);
});

test('a timer can run during a large layout and abort it', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort());

  const html = await buildSheetHtml(FIRM, createLabels(6000), {
    signal: controller.signal,
  });

  expect(html).toBeNull();
});
