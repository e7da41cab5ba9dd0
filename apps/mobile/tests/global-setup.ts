import { startTestServer } from '../../../dev/server-process';

/** Starts the server that all tests share. Each test creates its own firm on it. */
export default async function startSharedServer() {
  globalThis.testServer = await startTestServer();
  process.env.TEST_API_URL = globalThis.testServer.url;
}
