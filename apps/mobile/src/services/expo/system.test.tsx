import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { Appearance } from 'react-native';

import { setNativeColorScheme } from './appearance';
import { playHaptic } from './haptics';
import { links } from './links';
import { createNetworkService } from './network';
import { acquireWakeLock } from './wake-lock';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn().mockResolvedValue(),
  NotificationFeedbackType: { Error: 'error' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(),
  deactivateKeepAwake: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({}),
}));

test('the network service reports only changes of connectivity', () => {
  const listener = jest.fn();
  createNetworkService().addListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const isConnected of [true, false, false, true, true])
    emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('releasing one wake lock keeps another', () => {
  const releaseFirstLock = acquireWakeLock();
  acquireWakeLock();

  releaseFirstLock();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([
    ['screen-1'],
    ['screen-2'],
  ]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['screen-1']]);
});

test('an error haptic is an error notification', () => {
  playHaptic('error');

  expect(notificationAsync).toHaveBeenCalledWith('error');
});

test('openUrl rejects when the device cannot open the URL', async () => {
  openURL.mockRejectedValue(new Error('no handler'));

  await expect(links.openUrl('tel:0113')).rejects.toThrow('no handler');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native scheme to %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
