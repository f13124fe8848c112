import {render, screen} from '@testing-library/react-native';
import {Appearance, Dimensions, Platform, View} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {Card} from '../../src/components/Card';
import {Text} from '../../src/components/Text';
import {createTheme} from '../../src/themes/palette';
import {ThemeProvider} from '../../src/themes/ThemeProvider';
import {compileNativeCss} from './compileNativeCss';
import {readProjectFile} from './projectFiles';

let css;

beforeAll(async () => {
  css = await compileNativeCss(Platform.OS);
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, {inlineRem: false});
});

function renderWithFontScale(fontScale, element) {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
  render(<ThemeProvider>{element}</ThemeProvider>);
}

test('Metro leaves rem to be resolved at run time', () => {
  expect(readProjectFile('metro.config.js')).toContain('inlineRem: false');
});

test('a colour class resolves to the colour of the theme', () => {
  render(
    <ThemeProvider colorScheme="dark">
      <Card testID="card" />
    </ThemeProvider>,
  );
  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: createTheme('dark', 'blue').colors.card,
  });
});

test.each([
  [1, 136],
  [1.5, 204],
  [3, 272],
])(
  'at font scale %d, a width of 8.5 rem is %d points',
  (fontScale, expectedWidthPt) => {
    renderWithFontScale(
      fontScale,
      <View testID="tile" className="min-w-[8.5rem]" />,
    );
    expect(screen.getByTestId('tile')).toHaveStyle({minWidth: expectedWidthPt});
  },
);

test('a font size is left for React Native to scale', () => {
  renderWithFontScale(2, <Text>Recovery</Text>);
  expect(screen.getByText('Recovery')).toHaveStyle({
    fontSize: 15,
    lineHeight: 21,
    fontFamily: 'Rubik-Regular',
  });
});

test('no class sets a font size in rem, which would be scaled twice', () => {
  expect(css).not.toMatch(/font-size: [\d.]+rem/);
});

test('the appearance setting reaches system dialogs', () => {
  jest.spyOn(Appearance, 'setColorScheme');
  render(
    <ThemeProvider colorScheme="dark">
      <View />
    </ThemeProvider>,
  );
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
