import rubikMedium from '../../src/assets/fonts/Rubik-Medium.ttf';
import rubikRegular from '../../src/assets/fonts/Rubik-Regular.ttf';
import rubikSemiBold from '../../src/assets/fonts/Rubik-SemiBold.ttf';

export const FONT_FAMILY = 'Rubik';

const FONT_URLS_BY_WEIGHT = {
  400: rubikRegular,
  500: rubikMedium,
  600: rubikSemiBold,
};

/** Await this before drawing text on a canvas, which does not redraw when a font arrives. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS_BY_WEIGHT).map(async ([weight, url]) => {
      document.fonts.add(
        await new FontFace(FONT_FAMILY, `url(${url})`, {weight}).load(),
      );
    }),
  );
}
