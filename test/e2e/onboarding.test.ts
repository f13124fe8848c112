import {findText, pressButton} from './previewPage';
import {setUpPreview} from './setUpPreview';

const openApp = setUpPreview();

async function acceptEveryStep(page) {
  await pressButton(page, 'Get started');
  for (const title of [
    /^Read from (Apple Health|Health Connect)$/,
    'Loops from where you stand',
    'Wake up to your call',
  ]) {
    await findText(page, title);
    await pressButton(page, 'Continue');
  }
}

test('granting every permission leads to a scored Today', async () => {
  const page = await openApp({onboarding: true, days: 20});

  await acceptEveryStep(page);

  expect(await findText(page, /^(Hard|Easy|Rest)$/)).toBe('Hard');
  expect(
    await page.evaluate(() => window.wakemile.services.permissions.statuses),
  ).toEqual({location: 'granted', notifications: 'granted'});
});

test('denying health access leads to an empty state whose button opens Settings', async () => {
  const page = await openApp({onboarding: true, scenario: 'accessDenied'});

  await acceptEveryStep(page);
  await findText(page, 'No access to your health data');
  await pressButton(page, /^Settings$/);

  expect(
    await page.evaluate(
      () => window.wakemile.services.healthSource.openSettingsCount,
    ),
  ).toBe(1);
});
