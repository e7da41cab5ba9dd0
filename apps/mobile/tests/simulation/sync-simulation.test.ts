// docs/sync.md explains how to run the simulation and how to add an action.
import { ACTIONS } from './actions';
import { INVARIANTS } from './invariants';
import { Random } from './random';
import { fetchServerState } from './server-state';
import { Simulation } from './simulation';
import { Summary } from './summary';

// The session imports these two modules, which do not load without React Native.
jest.mock('expo-router', () => ({}));
jest.mock('react-native', () => ({
  AppState: { addEventListener: () => ({ remove: () => undefined }) },
}));

const STEP_COUNT = 70;
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

const summary = new Summary();

afterAll(() => {
  process.stdout.write(
    `\n${SEED_COUNT} seeds from ${FIRST_SEED}\n${summary.formatCounts()}\n\n`,
  );
});

test.each(SEEDS)('every invariant holds with seed %i', async (seed) => {
  const jitter = new Random(-seed);
  jest.spyOn(Math, 'random').mockImplementation(() => jitter.pickFraction());
  // The app logs each storage failure.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const simulation = new Simulation(seed, summary);
  let stageName = 'its steps';
  try {
    await simulation.setUpFirm();
    for (let index = 0; index < STEP_COUNT; index += 1)
      await simulation.runStep(ACTIONS);
    await simulation.waitForRecovery();

    const server = await fetchServerState(simulation);
    for (const checkInvariant of INVARIANTS) {
      stageName = checkInvariant.name;
      await checkInvariant(simulation, server);
    }
  } catch (error) {
    throw new Error(
      [
        `seed ${seed} failed in ${stageName}. To repeat it:`,
        `SYNC_FIRST_SEED=${seed} SYNC_SEED_COUNT=1 npm run test:sync`,
        ...simulation.steps,
        error.stack,
      ].join('\n'),
    );
  } finally {
    for (const phone of simulation.phones) await phone.releaseResources();
    jest.useRealTimers();
    jest.restoreAllMocks();
  }
});
