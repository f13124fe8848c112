import execa from 'execa';
import {PROJECT_DIRECTORY} from './projectFiles';

/** The CSS that NativeWind hands to its native compiler for `platform`. */
export async function compileNativeCss(platform: string): Promise<string> {
  const {stdout} = await execa(
    'node',
    ['node_modules/tailwindcss/lib/cli.js', '--input', 'global.css'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {NATIVEWIND_OS: platform},
    },
  );
  return stdout;
}
