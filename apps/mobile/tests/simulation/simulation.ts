import { countOutboxRows } from '@/db/outbox';
import {
  createJob,
  createTechnician,
  createVisit,
  type TestUser,
  type TestVisit,
} from '@dev/testing/test-firm';

import { API_URL } from '../test-phone';
import { addInitialDefect } from './actions/defects';
import { Random } from './random';
import { SimulatedPhone, StorageError } from './simulated-phone';
import type { Summary } from './summary';
import { VirtualClock } from './virtual-clock';
import { WorkRecord, type SavedChange } from './work-record';

// The short delays put a step inside the debounce or a request of the step before.
const STEP_DELAYS_MS = [10, 10, 10, 300, 600, 800, 2000, 10_000];
const FAULT_DURATIONS_MS = [1000, 5000, 20_000, 50_000];
const MAX_RECOVERY_MS = 15 * 60_000;

export interface Action {
  /** How often the action is picked, relative to the others. */
  weight: number;
  /** Returns the step's description, or nothing if the action is not possible now. */
  run: (
    simulation: Simulation,
    phone: SimulatedPhone,
  ) => Promise<string | undefined> | string | undefined;
}

/** One seed's firm: an admin, two phones of one technician and one of another. */
export class Simulation {
  readonly clock = new VirtualClock();
  readonly record = new WorkRecord();
  readonly steps: string[] = [];
  readonly jobIds: string[] = [];
  readonly phones: SimulatedPhone[] = [];
  readonly random: Random;
  visit: TestVisit;
  technicians: TestUser[];
  private readonly startTimeMs = Date.now();
  private faultsEndAtMs = 0;
  private serialNumber = 0;

  constructor(
    seed: number,
    readonly summary: Summary,
  ) {
    this.random = new Random(seed);
  }

  async setUpFirm() {
    this.visit = await createVisit(API_URL);
    const first = this.visit.technician;
    const second = await createTechnician(this.visit, 'Ana Silva');
    this.technicians = [first, second];
    this.jobIds.push(this.visit.job.id);
    await this.addJob(second);
    await addInitialDefect(this);
    this.phones.push(
      new SimulatedPhone(this, "Tom's phone", first),
      new SimulatedPhone(this, "Tom's tablet", first),
      new SimulatedPhone(this, "Ana's phone", second),
    );
    for (const phone of this.phones) {
      await phone.launchApp();
      await phone.signInIfSignedOut();
    }
    await this.clock.advanceTime(1000);
  }

  async addJob({ user }: TestUser) {
    const job = await createJob(this.visit, { assigneeUid: user.uid });
    this.jobIds.push(job.id);
    return job;
  }

  /** Runs one of `actions` on one of the phones, then lets some time pass. */
  async runStep(actions: Action[]) {
    const { random } = this;
    const phone = random.pickItem(this.phones);
    const action = random.pickItem(
      actions.flatMap((action) => Array(action.weight).fill(action)),
    );
    try {
      await phone.signInIfSignedOut();
      const description = phone.session && (await action.run(this, phone));
      if (description) this.logStep(description);
    } catch (error) {
      // Drizzle wraps the errors of some statements.
      if (!((error.cause ?? error) instanceof StorageError)) throw error;
      this.logStep(`${phone.name} cannot save in ${action.run.name}`);
    }
    await this.clock.advanceTime(random.pickItem(STEP_DELAYS_MS));
  }

  /** Lets every fault end. Nobody touches a phone, except to sign in when it asks. */
  async waitForRecovery() {
    this.logStep('the users stop');
    const deadlineMs = Date.now() + MAX_RECOVERY_MS;
    let busyUntilMs = Date.now();
    const hasConverged = () =>
      this.phones.every((phone) => phone.hasPulledSince(busyUntilMs));
    while (!hasConverged() && Date.now() < deadlineMs) {
      for (const phone of this.phones) await phone.signInIfSignedOut();
      const isBusy = Date.now() <= this.faultsEndAtMs || this.hasUnsentRows();
      await this.clock.advanceTime(5000);
      if (isBusy) busyUntilMs = Date.now();
    }
  }

  recordChange(change: SavedChange) {
    this.record.changes.push(change);
    this.summary.countEvent('changes', change.type);
  }

  createSerialNumber() {
    this.serialNumber += 1;
    return this.serialNumber;
  }

  /** Returns a text that occurs once in the run, such as "[note 12]". */
  createMarker(label: string) {
    return `[${label} ${this.createSerialNumber()}]`;
  }

  /** Returns the duration of a fault that starts now. `waitForRecovery` outlasts it. */
  pickFaultDurationMs() {
    const durationMs = this.random.pickItem(FAULT_DURATIONS_MS);
    this.faultsEndAtMs = Math.max(this.faultsEndAtMs, Date.now() + durationMs);
    return durationMs;
  }

  logStep(description: string) {
    const seconds = (Date.now() - this.startTimeMs) / 1000;
    this.steps.push(`${seconds.toFixed(2).padStart(8)} s  ${description}`);
  }

  private hasUnsentRows() {
    return this.phones.some(({ session }) => {
      if (!session) return false;
      const { pending, failed } = countOutboxRows(session.database);
      return pending + failed > 0;
    });
  }
}
