import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';

const OUTPUT_PATH = 'src/constants/licenses.generated.json';

interface LicenseNotice {
  name: string;
  license: string;
  /** Null when the package publishes no licence file. */
  text: string | null;
}

function readLicenseNotice(name: string): LicenseNotice {
  const packageDirectory = path.join('node_modules', name);
  const {license} = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(packageDirectory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    license: license ?? '',
    text: fileName
      ? readFileSync(path.join(packageDirectory, fileName), 'utf8')
      : null,
  };
}

const fontNotice: LicenseNotice = {
  name: 'Rubik',
  license: 'OFL-1.1',
  text: readFileSync('src/assets/fonts/OFL.txt', 'utf8'),
};

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify([
    fontNotice,
    ...Object.keys(dependencies).map(readLicenseNotice),
  ]),
);
