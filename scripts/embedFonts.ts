/** Writes the fonts that PDF reports embed as a module, which needs no file access on the phone. */
import {readFileSync, writeFileSync} from 'node:fs';

const FONT_FILE_NAMES = {
  REGULAR_FONT_BASE64: 'Rubik-Regular.ttf',
  SEMIBOLD_FONT_BASE64: 'Rubik-SemiBold.ttf',
};

writeFileSync(
  'src/assets/fonts/fonts.generated.ts',
  Object.entries(FONT_FILE_NAMES)
    .map(
      ([constantName, fileName]) =>
        `export const ${constantName}: string = '${readFileSync(`src/assets/fonts/${fileName}`, 'base64')}';\n`,
    )
    .join(''),
);
