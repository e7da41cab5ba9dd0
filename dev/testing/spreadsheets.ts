import { readFileSync } from 'node:fs';
import path from 'node:path';

import { importLifts } from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';

import type { AppDriver } from './app-driver';
import type { TestUser } from './test-firm';

/** Has our own headers, so it raises no question. */
export const STANDARD_CSV = `Lift,Building,Address,Type,Floors,Notes
Lift 1,Aire Court,3 Dock Street,Traction,6,Otis
Lift 2,Aire Court,3 Dock Street,Goods,2,Stannah
`;

/** Raises the questions about columns, lift types and the date order. */
export const AMBIGUOUS_CSV = `Site;Site address;Reg no;Equipment type;Last exam
Aire Court;3 Dock Street;LS101;Roped hydraulic;03/04/2024
Aire Court;3 Dock Street;LS102;Screw;05/04/2024
Minster View;8 Goodramgate;YO201;Escalator;06/04/2024
`;

/** Returns a workbook with "Lift 1" on sheet Leeds, "Lift 2" on York, and an empty Notes. */
export function readWorkbook(): Buffer {
  return readFileSync(path.join(__dirname, 'three-sheets.xlsx'));
}

/** Returns a file with `liftCount` goods lifts, all in Abbey Mill. */
export function buildLiftsCsv(liftCount: number): string {
  const rows = Array.from(
    { length: liftCount },
    (_, index) => `Lift ${index + 1},Abbey Mill,2 Mill Lane,Goods`,
  );
  return ['Lift,Building,Address,Type', ...rows].join('\n');
}

export async function importCsv(
  { client }: TestUser,
  content: string,
): Promise<void> {
  await importLifts({
    client,
    bodySerializer: serializeMultipart,
    body: { file: new Blob([content]) },
  });
}

export async function pickSpreadsheet(
  app: AppDriver,
  buttonName: string | RegExp,
  content: string | Buffer,
  fileName = 'lifts.csv',
): Promise<void> {
  await app.pickFile(buttonName, {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
