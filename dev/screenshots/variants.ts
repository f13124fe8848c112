import type {Page} from 'playwright-core';

interface Variant {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  safeAreaInsets: {top: number; bottom: number};
}

const PHONE: Variant = {
  width: 390,
  height: 844,
  colorScheme: 'light',
  fontScale: 1,
  safeAreaInsets: {top: 47, bottom: 24},
};
const SMALL_PHONE: Variant = {
  ...PHONE,
  width: 320,
  height: 568,
  safeAreaInsets: {top: 20, bottom: 0},
};

export const VARIANTS: Record<string, Variant> = {
  light: PHONE,
  dark: {...PHONE, colorScheme: 'dark'},
  /** Shows what a phone reaches by scrolling. */
  tall: {...PHONE, height: 1700},
  small: SMALL_PHONE,
  'small-dark': {...SMALL_PHONE, colorScheme: 'dark'},
  'large-text': {...PHONE, height: 1700, fontScale: 2},
};

export async function applyVariant(
  page: Page,
  {width, height, colorScheme, fontScale, safeAreaInsets}: Variant,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: safeAreaInsets,
  });
  await page.setViewportSize({width, height});
  await page.emulateMedia({colorScheme});
  await page.evaluate(
    fontSize =>
      document.documentElement.style.setProperty('font-size', fontSize),
    `${16 * fontScale}px`,
  );
}
