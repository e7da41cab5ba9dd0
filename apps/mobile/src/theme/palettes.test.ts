import { getTint, palettes } from './palettes';

const ROLES = ['accent', 'success', 'danger', 'warning', 'info', 'neutral'];

function parseHexChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** Returns the WCAG relative luminance of `color` painted over `baseColor`. */
function getLuminance(color, baseColor = color) {
  const [red, green, blue, alpha = 1] = parseHexChannels(color);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map(
      (channel, index) =>
        channel * alpha + parseHexChannels(baseColor)[index] * (1 - alpha),
    )
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function getContrast(textColor, fillColor, baseColor = fillColor) {
  const luminances = [
    getLuminance(textColor),
    getLuminance(fillColor, baseColor),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(textNames, fillNames) {
  return textNames.flatMap((textName) =>
    fillNames.map((fillName) => [textName, fillName]),
  );
}

describe.each(['dark', 'light'])('%s palette', (scheme) => {
  const palette = palettes[scheme];

  test('text reaches 4.5:1 on every fill', () => {
    const pairs = [
      ...listPairs(['text', 'muted', ...ROLES], ['canvas', 'card', 'control']),
      ['onPrimary', 'primary'],
      ['onSuccess', 'success'],
      ['onDanger', 'danger'],
    ];

    expect(
      pairs.filter(
        ([text, fill]) => getContrast(palette[text], palette[fill]) < 4.5,
      ),
    ).toEqual([]);
  });

  test('each role reaches 4.5:1 on its own tint', () => {
    const pairs = listPairs(ROLES, ['canvas', 'card']);

    expect(
      pairs.filter(
        ([role, base]) =>
          getContrast(palette[role], getTint(scheme, role), palette[base]) <
          4.5,
      ),
    ).toEqual([]);
  });
});
