import {readFileSync} from 'node:fs';
import {PREVIEW_URL} from '../../dev/serverAddresses';
import {setUpPreview} from '../e2e/setUpPreview';
import {getDataPath} from './dataDirectory';

const openApp = setUpPreview();

test('whoop.json, loaded through the panel, shows its last day', async () => {
  const lastDay = JSON.parse(
    readFileSync(getDataPath('health/whoop.expected.json'), 'utf8'),
  ).at(-1);
  const page = await openApp({scenario: 'threeNights'});
  await page.setViewportSize({width: 900, height: 900});
  await page.goto(`${PREVIEW_URL}?scenario=threeNights`);

  await page
    .getByLabel('records file')
    .setInputFiles(getDataPath('health/whoop.json'));
  await page.waitForURL(/scenario=file/);

  const app = page.frameLocator('iframe');
  await app
    .getByRole('button', {name: `Recovery ${lastDay.recovery}`})
    .waitFor();
  const expected = ['Rest', 'Easy', 'Hard'][
    Number(lastDay.recovery >= 33) + Number(lastDay.recovery >= 67)
  ];
  expect(await app.getByText(/^(Hard|Easy|Rest)$/).innerText()).toBe(expected);
});
