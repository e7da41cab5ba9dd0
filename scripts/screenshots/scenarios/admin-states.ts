// An empty firm's screens: loading, failed, and then empty or without their record.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createFirm } from '@dev/testing/test-firm';

import type { ScreenDriver } from '../screen-driver';

const UNKNOWN_ID = randomUUID();

const SERVER_SCREEN_PATHS = {
  jobs: '/admin/jobs',
  'edit-job': `/admin/jobs/${UNKNOWN_ID}/edit`,
  plans: '/admin/plans',
  plan: `/admin/plans/${UNKNOWN_ID}`,
  templates: '/admin/templates',
  template: `/admin/templates/${UNKNOWN_ID}`,
  versions: `/admin/templates/${UNKNOWN_ID}/versions`,
  users: '/admin/users',
  user: `/admin/users/${UNKNOWN_ID}`,
  invitation: `/admin/invitations/${UNKNOWN_ID}`,
  inbox: '/admin/tickets',
  ticket: `/tickets/${UNKNOWN_ID}`,
};

// These read the phone's database, so they neither load nor fail.
const LOCAL_SCREEN_PATHS = {
  building: `/admin/buildings/${UNKNOWN_ID}`,
  contact: `/admin/contacts/${UNKNOWN_ID}`,
  label: `/admin/lifts/${UNKNOWN_ID}/label`,
  'label-sheets': '/admin/lifts/labels',
  'bulk-plans': '/admin/plans/bulk',
};

async function captureQueryStates(
  driver: ScreenDriver,
  name: string,
  path: string,
): Promise<void> {
  const { page, apiUrl } = driver;
  const controller = new AbortController();
  const abortEvent = once(controller.signal, 'abort');
  await page.route(
    (url) => url.origin === apiUrl && url.pathname !== '/sync',
    async (route) => {
      await abortEvent;
      await route.abort();
    },
  );
  await page.goto(path);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await driver.captureScreen(`${name}-loading`);

  controller.abort();
  await driver.getButton('Retry').waitFor();
  await driver.captureScreen(`${name}-error`);

  await page.unrouteAll();
  await driver.tapButton('Retry');
  await driver.captureScreen(name);
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const { admin } = await createFirm(driver.apiUrl);
  await driver.signIn(admin.user.email);

  for (const [name, path] of Object.entries(SERVER_SCREEN_PATHS))
    await captureQueryStates(driver, name, path);
  for (const [name, path] of Object.entries(LOCAL_SCREEN_PATHS)) {
    await driver.page.goto(path);
    await driver.getButton(/^Back$/).waitFor();
    await driver.captureScreen(name);
  }
}
