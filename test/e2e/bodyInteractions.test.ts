import {findText, pressButton, pressTab} from './previewPage';
import {setUpPreview} from './setUpPreview';

const openApp = setUpPreview();

test('dragging over the hypnogram names the stage under the pointer', async () => {
  const page = await openApp({days: 3});
  await pressTab(page, 'Body');
  const chart = page.getByRole('img', {name: /Chart of the night/});

  await chart.hover();
  await page.mouse.down();
  await chart.hover({position: {x: 220, y: 75}});

  expect(await findText(page, /^(Awake|REM|Core|Deep) · /)).toMatch(
    /\d\d:\d\d–\d\d:\d\d$/,
  );
});

test('a number opens its article, whose links open other articles', async () => {
  const page = await openApp({days: 3, offline: true});
  await pressTab(page, 'Body');

  await pressButton(page, /^Score/);
  await page
    .frameLocator('iframe[title="Sleep score"]')
    .getByRole('link', {name: 'need'})
    .click();

  expect(
    await page
      .frameLocator('iframe[title="Sleep need"]')
      .getByRole('heading', {level: 1})
      .innerText(),
  ).toBe('Sleep need');
});
