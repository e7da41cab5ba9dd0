import { Backoff } from './backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks().useRealTimers());

function measureDelaySeconds(backoff) {
  const startMs = Date.now();
  backoff.recordFailure('job');
  jest.advanceTimersToNextTimer();
  return (Date.now() - startMs) / 1000;
}

test.each([
  [0, [1, 2, 4, 8, 16, 30, 30]],
  [1, [2, 4, 8, 16, 32, 60, 60]],
])('with jitter %i the delays are %j seconds', (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const backoff = new Backoff(jest.fn());

  expect(expectedDelays.map(() => measureDelaySeconds(backoff))).toEqual(
    expectedDelays,
  );
});
