import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { dismissDialog, requestConfirmation } from '@/store/dialog';

import { DialogHost } from './dialog-host';

const CONFIRMATION = {
  title: 'Remove this photo?',
  message: "You can't undo this.",
  confirmLabel: 'Remove',
};

afterEach(() => act(dismissDialog));

test('opening a dialog closes the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<DialogHost />);

  act(() => void requestConfirmation(CONFIRMATION));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("Android's back button cancels a dialog", async () => {
  const confirmation = requestConfirmation(CONFIRMATION);
  render(<DialogHost />);

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(await confirmation).toBe(false);
});
