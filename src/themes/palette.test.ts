import {ACCENTS} from '../models/settings';
import {createTheme} from './palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_SURFACES = {
  primary: ['screen', 'card', 'track', 'accentTint'],
  muted: ['screen', 'card', 'track', 'accentTint'],
  accent: ['screen', 'card', 'accentTint'],
  onAccent: ['accentFill'],
  positive: ['card', 'positiveTint'],
  warning: ['card', 'warningTint'],
  danger: ['card', 'dangerTint'],
  sleep: ['card', 'sleepTint'],
};

describe.each(
  ACCENTS.flatMap(accent => [
    [accent, 'light'],
    [accent, 'dark'],
  ]),
)('%s %s', (accent, colorScheme) => {
  const {colors, backdropColors} = createTheme(colorScheme, accent);

  test('each text colour has a contrast of 4.5 on its surfaces', () => {
    const failingPairs = Object.entries(TEXT_SURFACES).flatMap(
      ([text, surfaces]) =>
        surfaces
          .filter(
            surface => getContrastRatio(colors[text], colors[surface]) < 4.5,
          )
          .map(surface => `${text} on ${surface}`),
    );

    expect(failingPairs).toEqual([]);
  });

  test('primary text has a contrast of 4.5 on the backdrop', () => {
    const ratios = backdropColors.map(color =>
      getContrastRatio(colors.primary, color),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
