import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Screen } from './screen';
import { Text } from './text';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ bottom: 34 }),
}));
jest.mock('react-native-keyboard-controller', () => ({
  KeyboardStickyView: 'KeyboardStickyView',
}));

function renderFooter(height: number) {
  render(<Screen footer={<Text>Save</Text>}>{null}</Screen>);
  const footer = screen.UNSAFE_getByType('KeyboardStickyView');
  fireEvent(footer, 'layout', { nativeEvent: { layout: { height } } });
  return footer;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [77, true],
  [400, false],
])(
  'a footer of height %i follows the keyboard: %s',
  (height, expectedIsEnabled) => {
    expect(renderFooter(height)).toHaveProp('enabled', expectedIsEnabled);
  },
);

test('a footer that is too tall to follow the keyboard closes it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderFooter(400);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
