import { randomUUID } from 'node:crypto';

import { storeScreenshotFile } from '@/sync/screenshot-files';
import * as ticketActions from '@/sync/ticket-actions';
import { createTestPng } from '@dev/testing/images';

import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';

export const TICKET_ACTIONS: Action[] = [
  { weight: 2, run: createTicket },
  { weight: 3, run: addReply },
];

async function createTicket(simulation: Simulation, phone: SimulatedPhone) {
  const id = randomUUID();
  const subject = simulation.createMarker('ticket');
  const imageUri = createTestPng().toString('base64');
  const screenshotFileId = simulation.random.pickItem([true, false])
    ? await storeScreenshotFile(phone.engine.context, imageUri)
    : null;

  ticketActions.createTicket(phone.engine, {
    id,
    author: phone.owner.user,
    subject,
    body: 'The label is torn.',
    liftId: null,
    liftName: null,
    buildingName: null,
    screenshotFileId,
  });

  simulation.recordChange({
    type: 'createTicket',
    phone,
    marker: id,
    countApplications: ({ tickets }) =>
      tickets.filter((ticket) => ticket.subject === subject).length,
  });
  if (screenshotFileId) {
    simulation.recordChange({
      type: 'addScreenshot',
      phone,
      marker: id,
      countApplications: ({ tickets }) =>
        tickets.find((ticket) => ticket.id === id)?.hasScreenshot ? 1 : 0,
    });
  }
  return `${phone.name} creates ${subject} with id ${id}`;
}

function addReply(simulation: Simulation, phone: SimulatedPhone) {
  const creation = simulation.random.pickItem(
    simulation.record.changes.filter(
      (change) => change.type === 'createTicket' && change.phone === phone,
    ),
  );
  if (!creation) return;
  const ticketId = creation.marker;
  const text = simulation.createMarker('reply');
  const author = phone.owner.user;

  ticketActions.addReply(phone.engine, { ticketId, author, text });

  simulation.recordChange({
    type: 'addReply',
    phone,
    marker: text,
    countApplications: ({ tickets }) =>
      tickets
        .flatMap(({ id, messages }) => (id === ticketId ? messages : []))
        .filter((message) => message.text === text).length,
  });
  return `${phone.name} adds ${text} to ticket ${ticketId}`;
}
