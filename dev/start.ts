// `npm run dev`: starts the API, the browser preview, and Metro for a phone.
import {
  spawn,
  type ChildProcess,
  type StdioOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import {
  PYTHON_PATH,
  reservePort,
  ROOT_DIRECTORY,
  ServerExitError,
  startDevServer,
} from './server-process';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
// Adapters of containers, virtual machines and VPNs, which a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|veth|virbr|vmnet|vboxnet|utun|tun|tap|wg|tailscale)/;

/** Returns the address at which a phone on the same network reaches this machine. */
function getLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, entries]) => entries ?? []);
  return (
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find((entry) => entry.family === 'IPv4' && !entry.internal)
      ?.address ??
    '127.0.0.1'
  );
}

function startExpo(
  projectPath: string,
  port: number,
  apiUrl: string,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port)],
    {
      cwd: path.join(ROOT_DIRECTORY, projectPath),
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        // Makes the QR code name the same host as the API's address.
        REACT_NATIVE_PACKAGER_HOSTNAME: getLanAddress(),
      },
      stdio,
    },
  );
}

async function startAll(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "apps/api/.venv is missing. Run the README's command for the server's packages.",
    );
  }
  for (const port of [API_PORT, METRO_PORT, PREVIEW_PORT])
    await reservePort(port);

  const phoneApiUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${API_PORT}`;
  const server = await startDevServer(API_PORT, [
    '--host',
    '0.0.0.0',
    '--public-url',
    phoneApiUrl,
    ...process.argv.slice(2),
  ]);
  console.log(`
API:             ${phoneApiUrl}
Captured mail:   ${server.url}/dev/mail
Browser preview: http://localhost:${PREVIEW_PORT}
Phone (Metro):   exp://${getLanAddress()}:${METRO_PORT}
`);

  const children = [
    startExpo('dev/preview', PREVIEW_PORT, server.url, [
      'ignore',
      'ignore',
      'inherit',
    ]),
    // Expo prints its QR code only if it has the terminal.
    startExpo('apps/mobile', METRO_PORT, phoneApiUrl, 'inherit'),
  ];
  await Promise.race([
    ...children.map((child) => once(child, 'exit')),
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  for (const child of children) child.kill();
  await server.stopServer();
}

startAll().catch((error: Error) => {
  if (!(error instanceof ServerExitError)) console.error(error.message);
  process.exitCode = 1;
});
