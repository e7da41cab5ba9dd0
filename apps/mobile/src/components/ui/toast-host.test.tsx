import { act, render, screen } from '@testing-library/react-native';

import { registerFooter, showSuccessToast } from '@/store/toast';

import { ToastHost } from './toast-host';

jest.mock('./icon', () => ({ Icon: 'Icon' }));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ bottom: 34 }),
}));

beforeEach(() => showSuccessToast('Lift saved'));

test('a toast is 12 points above a footer and the bottom inset', () => {
  const unregisterFooter = registerFooter(140);

  render(<ToastHost />);

  expect(screen.root).toHaveStyle({ bottom: 186 });
  act(unregisterFooter);
});

test("a toast returns to the tab bar's height when the footer is removed", () => {
  const unregisterFooter = registerFooter(140);
  render(<ToastHost />);

  act(unregisterFooter);

  expect(screen.root).toHaveStyle({ bottom: 104 });
});
