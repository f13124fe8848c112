const defaultTheme = require('tailwindcss/defaultTheme');

// ThemeProvider supplies each variable from src/themes/palette.ts.
const COLOR_TOKENS = [
  'screen',
  'card',
  'track',
  'primary',
  'muted',
  'accent',
  'accent-fill',
  'accent-tint',
  'on-accent',
  'positive',
  'positive-tint',
  'warning',
  'warning-tint',
  'danger',
  'danger-tint',
  'sleep',
  'sleep-tint',
];

// Spacing is in px. A length in rem follows the user's text size: ThemeProvider sets the unit.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([key, value]) => [
    key,
    value.endsWith('rem') ? `${parseFloat(value) * 16}px` : value,
  ]),
);

// React Native scales text itself, so rem would scale it twice. A browser scales only rem.
function toTextLength(lengthPt) {
  return ['ios', 'android'].includes(process.env.NATIVEWIND_OS)
    ? `${lengthPt}px`
    : `${lengthPt / 16}rem`;
}

function defineFontSize(sizePt, lineHeightPt) {
  return [toTextLength(sizePt), toTextLength(lineHeightPt)];
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing,
    extend: {
      colors: Object.fromEntries(
        COLOR_TOKENS.map(token => [token, `var(--color-${token})`]),
      ),
      borderRadius: {card: '20px', control: '16px', inner: '12px'},
      fontFamily: {
        rubik: ['Rubik-Regular'],
        'rubik-medium': ['Rubik-Medium'],
        'rubik-semibold': ['Rubik-SemiBold'],
      },
      fontSize: {
        display: defineFontSize(40, 46),
        title: defineFontSize(24, 30),
        value: defineFontSize(22, 28),
        heading: defineFontSize(16, 22),
        body: defineFontSize(15, 21),
        // A line height would push a TextInput's text off centre on iOS.
        input: toTextLength(15),
        caption: defineFontSize(13, 18),
        micro: defineFontSize(11, 14),
      },
    },
  },
};
