import { WebSocket } from 'ws';

import type { NetworkService } from '@/services/types';

export type Fault = (
  request: Request,
  signal: AbortSignal,
) => Promise<Response>;

export const loseRequest: Fault = async () => {
  throw new TypeError('network request failed');
};

export const loseResponse: Fault = async (request, signal) => {
  await fetch(request);
  return loseRequest(request, signal);
};

export const hangRequest: Fault = async (request, signal) => {
  if (!signal.aborted)
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
  return loseRequest(request, signal);
};

export function respondWith(status: number, body: string | null = ''): Fault {
  return async () => new Response(body, { status });
}

/** A phone's connection to the real test server, which a test can disturb. */
export class TestNetwork {
  /** Each request as `METHOD /path`. */
  readonly requestLog: string[] = [];
  isReachable = true;
  isReportedConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly sockets: WebSocket[] = [];
  private faults: {
    requestPrefix: string;
    fault: Fault;
    remainingCount: number;
  }[] = [];

  readonly service: NetworkService = {
    isConnected: () => this.isReportedConnected,
    addListener: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  readonly fetch = async (
    request: Request,
    { signal }: { signal: AbortSignal },
  ) => {
    if (!this.isReachable) return loseRequest(request, signal);
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(requestLine);
    const entry = this.faults.find(
      ({ requestPrefix, remainingCount }) =>
        remainingCount > 0 && requestLine.startsWith(requestPrefix),
    );
    if (!entry) return fetch(request, { signal });
    entry.remainingCount -= 1;
    return entry.fault(request, signal);
  };

  readonly createWebSocket = (url: string) => {
    // Unlike a phone's WebSocket, this one throws if it has no error listener.
    const socket = new WebSocket(url).on('error', () => undefined);
    this.sockets.push(socket);
    if (!this.isReachable) socket.terminate();
    return socket;
  };

  /** Applies `fault` to the next `count` requests that start with `requestPrefix`. */
  injectFault(requestPrefix: string, fault: Fault, count = 1) {
    this.faults.push({ requestPrefix, fault, remainingCount: count });
  }

  clearFaults() {
    this.faults = [];
  }

  setOnline(isOnline: boolean) {
    this.isReachable = this.isReportedConnected = isOnline;
    if (!isOnline) this.closeSockets();
    for (const listener of this.listeners) listener(isOnline);
  }

  closeSockets() {
    for (const socket of this.sockets.splice(0)) socket.terminate();
  }
}
