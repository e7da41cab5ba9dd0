import { LiveConnection } from './live-connection';

let sockets, onChange, connection;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  onChange = jest.fn();
  function createWebSocket(url) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  connection = new LiveConnection(
    { apiUrl: 'https://api.example.com', createWebSocket },
    'secret-token',
    onChange,
  );
  connection.connect();
});

afterEach(() => jest.useRealTimers());

test('the token is sent in the first message and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret-token"}');
});

test('a dropped socket is reopened', () => {
  sockets[0].onclose({ code: 1006 });

  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

test.each([4401, 4403])('close code %i requests a pull', (code) => {
  sockets[0].onclose({ code });

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('disconnect closes the socket', () => {
  connection.disconnect();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('disconnect cancels a scheduled reconnection', () => {
  sockets[0].onclose({ code: 4401 });

  connection.disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
