export default async function stopSharedServer() {
  await globalThis.testServer.stopServer();
}
