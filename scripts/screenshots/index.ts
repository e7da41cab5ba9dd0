// Captures the demo firm's screens into screenshots/<variant>/.
// Usage: npm run screenshots -- [scenario...] [--variant dark] [--variant light-small]
import { chromium, type BrowserContextOptions } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  reservePort,
  ROOT_DIRECTORY,
  startDevServer,
} from '@dev/server-process';
import {
  getLaunchOptions,
  PHONE_OPTIONS,
  servePreview,
} from '@dev/testing/browser';

import { ScreenDriver, type Scenario } from './screen-driver';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const VARIANTS: Record<string, BrowserContextOptions> = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light' },
  'dark-small': { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  'light-small': { colorScheme: 'light', viewport: SMALL_VIEWPORT },
};
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

async function captureScenario(
  previewUrl: string,
  scenarioName: string,
  variantName: string,
): Promise<void> {
  const { captureScreens }: { captureScreens: Scenario } = await import(
    path.join(SCENARIO_DIRECTORY, `${scenarioName}.ts`)
  );
  const server = await startDevServer(await reservePort(), [
    '--database',
    'temporary',
  ]);
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    ...PHONE_OPTIONS,
    ...VARIANTS[variantName],
    baseURL: previewUrl,
    deviceScaleFactor: 2,
  });
  const driver = new ScreenDriver(
    page,
    server.url,
    path.join(ROOT_DIRECTORY, 'screenshots', variantName, scenarioName),
  );
  try {
    await driver.openApp();
    await captureScreens(driver);
  } catch (error) {
    await driver.captureScreen('failure');
    throw error;
  } finally {
    await browser.close();
    await server.stopServer();
  }
}

async function captureAll(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      variant: {
        type: 'string',
        multiple: true,
        default: Object.keys(VARIANTS),
      },
    },
    allowPositionals: true,
  });
  const allScenarioNames = readdirSync(SCENARIO_DIRECTORY).map(
    (fileName) => path.parse(fileName).name,
  );
  const preview = await servePreview();
  try {
    for (const scenarioName of positionals.length > 0
      ? positionals
      : allScenarioNames) {
      for (const variantName of values.variant)
        await captureScenario(preview.url, scenarioName, variantName);
    }
  } finally {
    await preview.stopServer();
  }
}

void captureAll();
