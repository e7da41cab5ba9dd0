import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from './client';
import { isRefusal } from './errors';
import { pullChanges } from './generated';

const API_ERROR_BODY = JSON.stringify({
  code: 'job_locked',
  message: 'Locked.',
  details: {},
});

function sendRequest(options) {
  return pullChanges({
    client: createApiClient({
      apiUrl: 'http://127.0.0.1',
      timeoutMs: 50,
      ...options,
    }),
  });
}

test.each([
  [409, API_ERROR_BODY, true],
  [413, '<html>Too large</html>', true],
  [408, API_ERROR_BODY, false],
  [429, API_ERROR_BODY, false],
  [503, API_ERROR_BODY, false],
  [403, '<html>Blocked by the proxy</html>', false],
  [200, '<html>Log in to the Wi-Fi</html>', false],
  [200, '{}', false],
  [204, null, false],
])(
  'status %i with body %s rejects, as a refusal: %s',
  async (status, body, expectedIsRefusal) => {
    const request = sendRequest({
      fetch: async () => new Response(body, { status }),
    });

    expect(await request.catch(isRefusal)).toBe(expectedIsRefusal);
  },
);

test('a request times out when the server accepts it and never answers', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');

  const request = sendRequest({
    fetch,
    apiUrl: `http://127.0.0.1:${server.address().port}`,
  }).finally(() => server.close());

  await expect(request).rejects.toMatchObject({ name: 'AbortError' });
});

test('an aborted request rejects when its body never settles', async () => {
  const controller = new AbortController();

  const request = sendRequest({
    signal: controller.signal,
    async fetch() {
      controller.abort();
      return { status: 200, text: () => new Promise(() => undefined) };
    },
  });

  await expect(request).rejects.toThrow('aborted');
});
