import { loseRequest, TestNetwork } from '../test-network';
import type { Simulation } from './simulation';

const LATENCY_MS = 200;

interface Exchange {
  simulation: Simulation;
  signal: AbortSignal;
  /** Delivers the request to the real server. It can be called more than once. */
  sendRequest: () => Promise<Response>;
}

/** Rejects when `signal` aborts. Without `durationMs`, it never resolves. */
function waitUnlessAborted(signal: AbortSignal, durationMs?: number) {
  return new Promise<never>((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    if (durationMs) setTimeout(resolve, durationMs);
  });
}

function sendLater({ simulation, sendRequest }: Exchange) {
  setTimeout(sendRequest, simulation.pickFaultDurationMs());
}

/** What can happen to one request. */
const REQUEST_FAULTS = {
  'lost request': loseRequest,
  'lost response': ({ sendRequest }) => sendRequest().then(loseRequest),
  'late request': (exchange) => {
    sendLater(exchange);
    return waitUnlessAborted(exchange.signal);
  },
  'late duplicate': (exchange) => {
    sendLater(exchange);
    return exchange.sendRequest();
  },
  '503 before the write': async () =>
    Response.json(
      { code: 'unavailable', message: 'Try again.', details: {} },
      { status: 503 },
    ),
  '502 after the write': async ({ sendRequest }) => {
    await sendRequest();
    return new Response('<h1>Bad Gateway</h1>', { status: 502 });
  },
  hang: ({ signal }) => waitUnlessAborted(signal),
  'hang in the body': async ({ sendRequest, signal }) =>
    Object.assign(await sendRequest(), {
      text: () => waitUnlessAborted(signal),
    }),
  'captive portal': async () => new Response('<h1>Guest Wi-Fi</h1>'),
} satisfies Record<string, (exchange: Exchange) => Promise<Response>>;

/** A phone's connection in virtual time. */
export class SimulatedNetwork extends TestNetwork {
  /** The share of requests that meet one of `REQUEST_FAULTS`. */
  faultRate = 0;

  constructor(private readonly simulation: Simulation) {
    super();
  }

  readonly fetch = async (request: Request, { signal }) => {
    const { simulation } = this;
    await waitUnlessAborted(signal, LATENCY_MS);
    if (!this.isReachable) return loseRequest(request, signal);

    const body = request.body && request.arrayBuffer();
    const sendRequest = () =>
      simulation.clock.runExclusive(async () =>
        fetchFromServer(request, await body),
      );
    const response = await this.applyFault({ simulation, signal, sendRequest });
    await waitUnlessAborted(signal, LATENCY_MS);
    return response;
  };

  // It never opens: its events would arrive in real time, and sync must not need them.
  readonly createWebSocket = () => ({ close: () => undefined });

  private applyFault(exchange: Exchange) {
    const { random } = this.simulation;
    if (random.pickFraction() >= this.faultRate) return exchange.sendRequest();
    const [name, fault] = random.pickItem(Object.entries(REQUEST_FAULTS));
    this.simulation.summary.countEvent('faults', name);
    return fault(exchange);
  }
}

async function fetchFromServer(
  { url, method, headers }: Request,
  body: ArrayBuffer | null,
) {
  const response = await fetch(url, { method, headers, body });
  const content = await response.json();
  if (response.status === 500)
    throw new Error(`${method} ${url} returned status 500`);
  // A phone corrects its clock by this field, so it must follow virtual time.
  if (content.serverTime) content.serverTime = new Date().toISOString();
  return Response.json(content, { status: response.status });
}
