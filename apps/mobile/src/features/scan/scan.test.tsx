import { fireEvent, screen } from '@testing-library/react-native';

import { createLift } from '@/api/generated';
import { createVisit } from '@dev/testing/test-firm';
import { fillField, launchSignedIn, pressButton } from '@tests/render-app';
import { API_URL, createTestPhone } from '@tests/test-phone';

const UNKNOWN_TOKEN = 'A'.repeat(22);

let visit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

/** Reports `code` three times, as a camera does. */
async function scanCode(code) {
  const scanner = await screen.findByTestId('scanner');
  for (let index = 0; index < 3; index += 1) fireEvent(scanner, 'scan', code);
}

function findLiftHeading(name = 'Passenger Lift 2') {
  return screen.findByRole('heading', { name });
}

describe('with the camera allowed', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedIn(visit.technician, '/scan');
  });

  test('a known code opens its lift with no connection', async () => {
    phone.network.setOnline(false);

    await scanCode(visit.lift.qrToken);

    expect(await findLiftHeading()).toBeVisible();
  });

  test('each of five scans navigates once', async () => {
    for (let index = 0; index < 5; index += 1) {
      await scanCode(visit.lift.qrToken);
      await findLiftHeading();
      await pressButton('Back');
    }

    expect(await screen.findByTestId('scanner')).toBeVisible();
    expect(phone.services.playHaptic).toHaveBeenCalledTimes(5);
  });

  test('a lift that the phone has not pulled yet is found on the server', async () => {
    phone.network.closeSockets();
    const body = {
      buildingId: visit.lift.buildingId,
      name: 'Goods Lift',
      type: 'goods',
    };
    const lift = await createLift({ client: visit.admin.client, body });

    await scanCode(lift.qrToken);

    expect(await findLiftHeading('Goods Lift')).toBeVisible();
  });

  test.each([
    [UNKNOWN_TOKEN, true, "Lift not in your firm's registry."],
    [UNKNOWN_TOKEN, false, "This code can't be checked yet."],
    ['https://example.com', false, "Lift not in your firm's registry."],
  ])(
    'the code %s, online: %s, shows "%s"',
    async (code, isOnline, expectedMessage) => {
      phone.network.setOnline(isOnline);

      await scanCode(code);

      expect(await screen.findByText(expectedMessage)).toBeVisible();
    },
  );

  test('the torch can be turned on', async () => {
    await pressButton('Turn the torch on');

    expect(await screen.findByTestId('scanner')).toHaveProp('isTorchOn', true);
  });
});

describe('with the camera refused for good', () => {
  let phone;

  beforeEach(async () => {
    phone = createTestPhone();
    phone.services.camera.getPermission.mockResolvedValue({
      status: 'denied',
      canAskAgain: false,
    });
    await launchSignedIn(visit.technician, '/scan', phone);
  });

  test('a typed lift ID opens its lift', async () => {
    await fillField('Lift ID', visit.lift.shortCode.toLowerCase());

    await pressButton('Find lift');

    expect(await findLiftHeading()).toBeVisible();
  });

  test('the explanation opens Settings', async () => {
    await pressButton('Open Settings');

    expect(phone.services.links.openSettings).toHaveBeenCalled();
  });
});
