import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/api');
export const PYTHON_PATH = path.join(API_DIRECTORY, '.venv/bin/python');

export interface ServerProcess {
  url: string;
  stopServer: () => Promise<void>;
}

/** Returns `port`, or any free port for 0. Rejects if `port` is in use. */
export async function reservePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  return typeof address === 'object' && address ? address.port : port;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts dev/server with `options`, and resolves once it answers. */
export async function startDevServer(
  port: number,
  options: string[],
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    PYTHON_PATH,
    ['-m', 'dev.server', '--port', String(port), ...options],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PYTHONPATH: API_DIRECTORY },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exitPromise = once(child, 'exit');
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode !== null)
      throw new ServerExitError(
        `dev server exited with code ${child.exitCode}`,
      );
    await sleep(100);
  }
  return {
    url,
    async stopServer() {
      child.kill();
      await exitPromise;
    },
  };
}

/** The server has already printed the cause. */
export class ServerExitError extends Error {}

/** Starts a server on a free port, with an empty database that is dropped when it stops. */
export async function startTestServer(
  database: 'temporary' | 'memory' = 'temporary',
): Promise<ServerProcess> {
  return startDevServer(await reservePort(), [
    '--database',
    database,
    '--no-seed',
  ]);
}
