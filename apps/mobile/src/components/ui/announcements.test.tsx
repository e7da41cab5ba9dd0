import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './banner';
import { Text } from './text';
import { TextField } from './text-field';

jest.mock('./icon', () => ({ Icon: 'Icon' }));

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function buildField(value: string) {
  return (
    <TextField
      label="Email"
      value={value}
      error="Enter an email address."
      onChangeText={jest.fn()}
    />
  );
}

afterEach(() => announce.mockClear());

test("a field's error is announced once while the user types", () => {
  render(buildField('t'));

  screen.rerender(buildField('to'));

  expect(announce.mock.calls).toEqual([['Enter an email address.']]);
});

test.each([
  [true, [['No signal']]],
  [false, []],
])('a banner with isAlert %s announces %j', (isAlert, expectedCalls) => {
  render(
    <Banner
      title="No signal"
      icon="cloud-offline"
      colorRole="warning"
      isAlert={isAlert}
    />,
  );

  expect(announce.mock.calls).toEqual(expectedCalls);
});

test('a text with aria-live is a native live region', () => {
  render(<Text aria-live="polite">3 selected</Text>);

  expect(screen.root).toHaveProp('accessibilityLiveRegion', 'polite');
});
