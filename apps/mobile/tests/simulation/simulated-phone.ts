import { drizzle } from 'drizzle-orm/sql-js';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { findJobDetail, listAssignedJobs } from '@/features/jobs/repository';
import { SessionManager } from '@/features/session/session-manager';
import { summarizeOutbox } from '@/features/sync-status/repository';
import { createSession, type TestUser } from '@dev/testing/test-firm';

import { API_URL, createTestPhone } from '../test-phone';
import { SimulatedNetwork } from './simulated-network';
import type { Simulation } from './simulation';

/** A statement failed because the disk is full or the app's process has ended. */
export class StorageError extends Error {}

/** The app without its screens: the real session, triggers, sync loop and SQLite. */
export class SimulatedPhone {
  readonly network: SimulatedNetwork;
  isDiskFull = false;
  /** The app is killed instead of running the write after this many. */
  writesUntilKill = Infinity;
  /** The share of writes of a job's server copy at which the app is killed instead. */
  jobWriteKillRate = 0;
  private readonly device = createTestPhone().services;
  private clockErrorMs = 0;
  private clockChangedAtMs = 0;
  private sessionManager: SessionManager | null = null;

  constructor(
    private readonly simulation: Simulation,
    readonly name: string,
    readonly owner: TestUser,
  ) {
    this.network = new SimulatedNetwork(simulation);
    // The camera's URIs are the images themselves, in Base64.
    const { files } = this.device;
    files.moveFile = (uri, path) => files.writeBase64File(uri, path);
  }

  /** Undefined while the app restarts or shows the sign-in screen. */
  get session() {
    return this.sessionManager?.state.getState().session;
  }

  get engine() {
    return this.session.engine;
  }

  async launchApp() {
    const { device, network } = this;
    const sessionManager = new SessionManager({
      ...device,
      fetch: network.fetch,
      createWebSocket: network.createWebSocket,
      network: network.service,
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
      databases: {
        deleteDatabase: (name) => device.databases.deleteDatabase(name),
        openDatabase: async (name) => ({
          ...(await device.databases.openDatabase(name)),
          // Drizzle calls its logger before each statement.
          database: drizzle(device.databases.connections.get(name), {
            logger: {
              logQuery: (sql) => this.interceptStatement(sessionManager, sql),
            },
          }),
        }),
      },
    });
    this.sessionManager = sessionManager;
    await sessionManager.restoreSession();
  }

  /** Kills the app, which can store nothing more, and launches it again. */
  restartApp() {
    this.killApp();
    this.writesUntilKill = Infinity;
    this.simulation.summary.countEvent('faults', 'app restart');
    void this.simulation.clock.runExclusive(() => this.launchApp());
  }

  async signInIfSignedOut() {
    const status = this.sessionManager?.state.getState().status;
    if (status !== 'signed_out' || !this.owner.user.active) return;
    await this.sessionManager.signIn(await createSession(API_URL, this.owner));
    this.simulation.logStep(`${this.name} signs in`);
  }

  setClockError(clockErrorMs: number) {
    this.clockErrorMs = clockErrorMs;
    this.clockChangedAtMs = Date.now();
  }

  /** Whether the app has learned the server's time since the clock was changed. */
  isClockCorrected() {
    return this.hasPulledSince(this.clockChangedAtMs);
  }

  hasPulledSince(timeMs: number) {
    const pullState = this.session?.engine.status.getState().pullState;
    return Date.parse(pullState?.pulledAt) > timeMs;
  }

  /** Returns the jobs as the screens show them, in the order of their numbers. */
  listJobs() {
    const { database } = this.session;
    return listAssignedJobs(database)
      .sort((left, right) => left.jobNumber - right.jobNumber)
      .map(({ id }) => findJobDetail(database, id));
  }

  /** Returns the entries under "Needs attention". */
  listAttentionGroups() {
    return summarizeOutbox(this.session.database).attentionGroups;
  }

  async releaseResources() {
    this.killApp();
    // The sync loop still uses the database after its request is aborted.
    await flushPromises();
    for (const connection of this.device.databases.connections.values())
      connection.close();
  }

  private killApp() {
    const { session } = this;
    this.sessionManager = null;
    // This stops its timers and requests, then rejects at its first statement.
    session?.closeSession().catch(() => undefined);
  }

  private interceptStatement(sessionManager: SessionManager, sql: string) {
    // SQLite itself rolls back the open transaction of a killed process.
    if (/^rollback/i.test(sql)) return;
    if (sessionManager !== this.sessionManager)
      throw new StorageError('process was killed');
    if (!/^(insert|update|delete)/i.test(sql)) return;
    if (this.isDiskFull) throw new StorageError('database or disk is full');
    this.writesUntilKill -= 1;
    if (this.writesUntilKill >= 0 && !this.pickJobWriteKill(sql)) return;
    this.restartApp();
    throw new StorageError('process was killed');
  }

  private pickJobWriteKill(sql: string) {
    const { random, summary } = this.simulation;
    const isKilled =
      /^insert .*into "jobs"/i.test(sql) &&
      random.pickFraction() < this.jobWriteKillRate;
    if (isKilled) summary.countEvent('faults', 'kill at a job write');
    return isKilled;
  }
}
