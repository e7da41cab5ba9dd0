import { screen } from '@testing-library/react-native';

import { getFirm, updateFirm } from '@/api/generated';
import { createFirm } from '@dev/testing/test-firm';
import {
  fillField,
  launchSignedIn,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { respondWith } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let admin;
let phone;

beforeEach(async () => {
  ({ admin } = await createFirm(API_URL));
  phone = await launchSignedIn(admin, '/admin/firm');
});

async function saveFirm() {
  await pressButton('Save settings');
  await screen.findByText('Firm settings saved');
  return getFirm({ client: admin.client });
}

test('the name and phone are saved', async () => {
  await fillField('Firm name', 'Southgate Lifts');
  await fillField('Office phone (optional)', '0113 496 0123');

  expect(await saveFirm()).toMatchObject({
    name: 'Southgate Lifts',
    phone: '0113 496 0123',
  });
});

test('a time zone is picked through search', async () => {
  await pressButton('Time zone: London, Europe');
  await fillField('Search by city', 'new york');
  await pressRadio(/^New York/);

  expect((await saveFirm()).timeZone).toBe('America/New_York');
});

test('a time zone that the phone does not know is not offered', async () => {
  const body = JSON.stringify({ names: ['Europe/Leeds', 'Europe/Paris'] });
  phone.network.injectFault('GET /time-zones', respondWith(200, body));

  await pressButton(/^Time zone/);

  await screen.findByText('Paris, Europe');
  expect(screen.queryByText('Leeds, Europe')).toBeNull();
});

test("another admin's change to a field that was not edited is kept", async () => {
  await fillField('Office phone (optional)', '0113 496 0123');
  await updateFirm({
    client: admin.client,
    body: { timeZone: 'Europe/Paris' },
  });

  expect(await saveFirm()).toMatchObject({
    phone: '0113 496 0123',
    timeZone: 'Europe/Paris',
  });
});
