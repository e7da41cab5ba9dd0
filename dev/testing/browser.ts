// What the browser tests, the screenshots and the benchmarks share.
import type {
  BrowserContextOptions,
  LaunchOptions,
  Locator,
} from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import {
  reservePort,
  ROOT_DIRECTORY,
  type ServerProcess,
} from '../server-process';

export const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  colorScheme: 'dark',
};

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  };
}

/** Serves the preview that `npm run export --workspace dev/preview` has built. */
export async function servePreview(): Promise<ServerProcess> {
  const port = await reservePort();
  const server = createServer(
    sirv(path.join(ROOT_DIRECTORY, 'dev/preview/dist'), { single: true }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${port}`,
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export async function drawSignature(pad: Locator): Promise<void> {
  await pad.scrollIntoViewIfNeeded();
  const box = await pad.boundingBox();
  if (!box) throw new Error('signature pad is not visible');
  const { mouse } = pad.page();
  for (let step = 0; step < 40; step += 1) {
    const x = 0.15 + step * 0.017 + 0.05 * Math.cos(step * 0.7);
    const y = 0.55 - 0.2 * Math.sin(step * 0.7) * Math.cos(step / 14);
    await mouse.move(box.x + box.width * x, box.y + box.height * y);
    if (step === 0) await mouse.down();
  }
  await mouse.up();
}
