import { createStore } from 'zustand/vanilla';

import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
} from '@/api/client';
import type { ApiError } from '@/api/errors';
import { logOut, type SessionResponse } from '@/api/generated';
import type { AppServices } from '@/services/types';
import { dismissDialog } from '@/store/dialog';
import { deleteUserData } from '@/sync/user-data';

import {
  credentialSchema,
  openSession,
  type Credential,
  type Session,
} from './session';

/** Why the server ended the last session, for the sign-in screen to show. */
interface SignOutNotice {
  message: string;
  email: string;
}

export type AuthState =
  | { status: 'loading' }
  // The credential or the database could not be opened. Nobody is signed out for it.
  | { status: 'unavailable' }
  | { status: 'signed_out'; notice: SignOutNotice | null }
  | { status: 'signed_in'; session: Session };

/** Opens and closes sessions, and keeps the credential between launches. */
export class SessionManager {
  readonly state = createStore<AuthState>(() => ({ status: 'loading' }));
  private cleanup: Promise<unknown> = Promise.resolve();
  private restoration: Promise<void> | null = null;

  constructor(private readonly services: AppServices) {}

  createClient(token?: string): ApiClient {
    const { apiUrl, fetch } = this.services;
    return createApiClient({
      apiUrl,
      fetch,
      token,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
  }

  /** Opens the stored session, once. After a failure it can be called again. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.openStoredSession().catch(() => {
      this.restoration = null;
      this.setState({ status: 'unavailable' });
    });
    return this.restoration;
  }

  async signIn({ token, user }: SessionResponse): Promise<void> {
    // The previous session may still be deleting the same credential and database.
    await this.cleanup;
    const credential = { token, userId: user.uid, email: user.email };
    await this.services.credentials.writeCredential(JSON.stringify(credential));
    await this.startSession(credential);
  }

  /** Revokes the session, and deletes the local data unless it holds unsent work. */
  signOut(session: Session): void {
    // Offline, the request fails and the server's session expires by itself.
    logOut({ client: this.createClient(session.token) }).catch(() => undefined);
    this.endSession(null, async () => {
      const { hasUnsentWork } = await session.closeSession();
      if (!hasUnsentWork) await deleteUserData(this.services, session.userId);
    });
  }

  private async openStoredSession(): Promise<void> {
    const storedCredential = await this.services.credentials.readCredential();
    if (storedCredential)
      await this.startSession(
        credentialSchema.parse(JSON.parse(storedCredential)),
      );
    else this.setState({ status: 'signed_out', notice: null });
  }

  private async startSession(credential: Credential): Promise<void> {
    const session = await openSession(this.services, credential, (error) =>
      this.handleSessionError(error),
    );
    this.setState({ status: 'signed_in', session });
  }

  /** Returns to sign-in after a 401 or a deactivation, and keeps all local data. */
  private handleSessionError(error: ApiError): void {
    const state = this.state.getState();
    if (state.status !== 'signed_in') return;
    this.endSession(
      { message: error.body.message, email: state.session.email },
      state.session.closeSession,
    );
  }

  private endSession(
    notice: SignOutNotice | null,
    releaseData: () => Promise<unknown>,
  ): void {
    dismissDialog();
    this.setState({ status: 'signed_out', notice });
    this.cleanup = Promise.allSettled([
      this.services.credentials.deleteCredential(),
      releaseData(),
    ]);
  }

  private setState(state: AuthState): void {
    this.state.setState(state, true);
  }
}
