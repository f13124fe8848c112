import type {Accent} from '../models/settings';

export type ColorScheme = 'light' | 'dark';

/** Each token is also a Tailwind colour: `accentTint` is `bg-accent-tint`. */
export interface Palette {
  screen: string;
  card: string;
  track: string;
  primary: string;
  muted: string;
  /** For text and icons. */
  accent: string;
  /** For surfaces that carry `onAccent` text. */
  accentFill: string;
  accentTint: string;
  onAccent: string;
  positive: string;
  positiveTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  sleep: string;
  sleepTint: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  backdropColors: string[];
}

type AccentColors = Pick<Palette, 'accent' | 'accentFill' | 'accentTint'>;

const BASE_COLORS: Record<ColorScheme, Omit<Palette, keyof AccentColors>> = {
  light: {
    screen: '#ECF1F3',
    card: '#FFFFFF',
    track: '#E3EAEE',
    primary: '#14181F',
    muted: '#5D6470',
    onAccent: '#FFFFFF',
    positive: '#08714F',
    positiveTint: '#D5F6E9',
    warning: '#7F5400',
    warningTint: '#FFF0C9',
    danger: '#B81D34',
    dangerTint: '#FFE1E4',
    sleep: '#5343E0',
    sleepTint: '#EAE6FF',
  },
  dark: {
    screen: '#171717',
    card: '#252525',
    track: '#363C42',
    primary: '#FFFFFF',
    muted: '#A6ADB8',
    onAccent: '#FFFFFF',
    positive: '#4FE0B0',
    positiveTint: '#1B3B32',
    warning: '#F7CB5C',
    warningTint: '#43381B',
    danger: '#FF939E',
    dangerTint: '#4A2429',
    sleep: '#C7B8FF',
    sleepTint: '#38305C',
  },
};

const ACCENT_THEMES: Record<
  Accent,
  Record<ColorScheme, AccentColors & {backdropColors: string[]}>
> = {
  blue: {
    light: {
      accent: '#0069C0',
      accentFill: '#0071CE',
      accentTint: '#DFF2FF',
      backdropColors: ['#ABEBEB', '#78D0FF', '#C8FAF2'],
    },
    dark: {
      accent: '#42B2FC',
      accentFill: '#0071CE',
      accentTint: '#263744',
      backdropColors: ['#177F87', '#14679A', '#1B1E24'],
    },
  },
  purple: {
    light: {
      accent: '#7B35CC',
      accentFill: '#823BD6',
      accentTint: '#F1E5FF',
      backdropColors: ['#EBD5F0', '#C9A4F2', '#F9E3F5'],
    },
    dark: {
      accent: '#C79BFF',
      accentFill: '#823BD6',
      accentTint: '#392C49',
      backdropColors: ['#8E4A85', '#573483', '#201B26'],
    },
  },
  green: {
    light: {
      accent: '#0C7438',
      accentFill: '#12803F',
      accentTint: '#D9F8E5',
      backdropColors: ['#E4F7C4', '#86E8A6', '#EAFBD2'],
    },
    dark: {
      accent: '#56D98B',
      accentFill: '#12803F',
      accentTint: '#223B2D',
      backdropColors: ['#567A2E', '#1F7039', '#18201C'],
    },
  },
  red: {
    light: {
      accent: '#BE2533',
      accentFill: '#CC2C3A',
      accentTint: '#FFE8EA',
      backdropColors: ['#F7E1C8', '#F7A5A8', '#FCE9D2'],
    },
    dark: {
      accent: '#FF8F96',
      accentFill: '#CC2C3A',
      accentTint: '#46292C',
      backdropColors: ['#A5562A', '#962830', '#251B1C'],
    },
  },
};

export function createTheme(colorScheme: ColorScheme, accent: Accent): Theme {
  const {backdropColors, ...accentColors} = ACCENT_THEMES[accent][colorScheme];
  const colors = {...BASE_COLORS[colorScheme], ...accentColors};
  return {
    colorScheme,
    colors,
    backdropColors: [...backdropColors, colors.screen],
  };
}
