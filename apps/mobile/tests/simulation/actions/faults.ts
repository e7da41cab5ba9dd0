// A fault that can stop a phone from syncing must end, after `pickFaultDurationMs`.
import { logOut } from '@/api/generated';

import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';
import { DAY_MS } from '../virtual-clock';

export const FAULT_ACTIONS: Action[] = [
  { weight: 10, run: disturbRequests },
  { weight: 3, run: disconnectPhone },
  { weight: 1, run: restartApp },
  { weight: 3, run: killAppDuringWrite },
  { weight: 2, run: killAppAtJobWrites },
  { weight: 1, run: fillDisk },
  { weight: 2, run: changeClock },
  { weight: 1, run: expireToken },
];

function disturbRequests(simulation: Simulation, phone: SimulatedPhone) {
  const durationMs = simulation.pickFaultDurationMs();
  const faultRate = simulation.random.pickItem([0.4, 0.7, 1]);
  phone.network.faultRate = faultRate;
  setTimeout(() => (phone.network.faultRate = 0), durationMs);
  return `${phone.name} has a request fault rate of ${faultRate} for ${durationMs} ms`;
}

function disconnectPhone(simulation: Simulation, phone: SimulatedPhone) {
  const { network } = phone;
  const durationMs = simulation.pickFaultDurationMs();
  const isReported = simulation.random.pickItem([true, false]);
  function setConnected(isConnected: boolean) {
    if (isReported) network.setOnline(isConnected);
    else network.isReachable = isConnected;
  }

  setConnected(false);
  setTimeout(() => setConnected(true), durationMs);
  simulation.summary.countEvent('faults', 'no signal');
  return `${phone.name} has no signal for ${durationMs} ms, reported: ${isReported}`;
}

function restartApp(_simulation: Simulation, phone: SimulatedPhone) {
  phone.restartApp();
  return `${phone.name} restarts the app`;
}

function killAppDuringWrite(simulation: Simulation, phone: SimulatedPhone) {
  const durationMs = simulation.pickFaultDurationMs();
  const writeCount = simulation.random.pickItem([1, 1, 2, 3, 4, 5]);
  phone.writesUntilKill = writeCount;
  setTimeout(() => (phone.writesUntilKill = Infinity), durationMs);
  return `${phone.name} restarts the app if it exceeds ${writeCount} writes in ${durationMs} ms`;
}

/** Never ends, because a later change to a job would hide that a pull skipped it. */
function killAppAtJobWrites(_simulation: Simulation, phone: SimulatedPhone) {
  phone.jobWriteKillRate = 0.5;
  return `${phone.name} restarts the app at half of its attempts to store a job`;
}

function fillDisk(simulation: Simulation, phone: SimulatedPhone) {
  const durationMs = simulation.pickFaultDurationMs();
  phone.isDiskFull = true;
  setTimeout(() => (phone.isDiskFull = false), durationMs);
  simulation.summary.countEvent('faults', 'full disk');
  return `${phone.name} has a full disk for ${durationMs} ms`;
}

function changeClock({ random, summary }: Simulation, phone: SimulatedPhone) {
  const dayCount = random.pickItem([-1, 1]);
  phone.setClockError(dayCount * DAY_MS);
  summary.countEvent('faults', 'wrong clock');
  return `${phone.name} has its clock out by ${dayCount * 24} hours`;
}

async function expireToken(
  { visit, summary }: Simulation,
  phone: SimulatedPhone,
) {
  // The server gives a revoked token the same answer as an expired one.
  const { error } = await logOut({
    client: visit.admin.client,
    auth: phone.session.token,
    throwOnError: false,
    responseStyle: 'fields',
  });
  if (error) return;
  summary.countEvent('faults', 'token expiry');
  return `the token of ${phone.name} expires`;
}
