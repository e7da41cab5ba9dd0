import type { AppServices } from '@/services/types';

import { Backoff } from './backoff';

const BACKOFF_KEY = 'socket';
// The server's close codes for an ended session and a deactivated account.
const SESSION_CLOSE_CODES = [4401, 4403];

/** The WebSocket on which the server says "pull now". It reconnects by itself. */
export class LiveConnection {
  private readonly backoff = new Backoff(() => this.openSocket());
  private socket: WebSocket | null = null;

  constructor(
    private readonly services: Pick<AppServices, 'apiUrl' | 'createWebSocket'>,
    private readonly token: string,
    private readonly onChange: () => void,
  ) {}

  /** Replaces any current socket, which may have died without a close event. */
  connect(): void {
    this.disconnect();
    this.openSocket();
  }

  disconnect(): void {
    this.backoff.resetAll();
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private openSocket(): void {
    const socket = this.services.createWebSocket(
      `${this.services.apiUrl.replace(/^http/, 'ws')}/live`,
    );
    // The token travels in a message, because URLs end up in logs.
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = () => {
      this.backoff.recordSuccess(BACKOFF_KEY);
      this.onChange();
    };
    socket.onclose = ({ code }) => {
      // The pull that follows gets the 401 or 403, which ends the session.
      if (SESSION_CLOSE_CODES.includes(code)) this.onChange();
      this.backoff.recordFailure(BACKOFF_KEY);
    };
    this.socket = socket;
  }
}
