import {dragSheet, findLoopCards} from './loopPlannerPage';
import {findText, pressButton, pressTab} from './previewPage';
import {setUpPreview} from './setUpPreview';

const openApp = setUpPreview();

async function openPlannerFromToday() {
  const page = await openApp({days: 7});
  await pressButton(page, 'Find a loop');
  await findLoopCards(page);
  return page;
}

test('dragging the slider inside the sheet plans loops of the new size', async () => {
  const page = await openPlannerFromToday();
  const {x, y, width, height} = await page
    .getByRole('slider', {name: 'Loop size'})
    .boundingBox();
  await page.mouse.move(x + width * 0.15, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height / 2, {steps: 5});
  await page.mouse.up();
  const targetKm = parseFloat(
    await page.getByRole('button', {name: /Size by minutes/}).innerText(),
  );
  const [cardText] = await findLoopCards(page);

  expect(targetKm).toBeGreaterThan(8);
  expect(
    Math.abs(Number(cardText.match(/([\d.]+)\skm/)[1]) / targetKm - 1),
  ).toBeLessThanOrEqual(0.1);
});

test('a planner that was swiped away stays closed after a visit to another tab', async () => {
  const page = await openPlannerFromToday();
  await dragSheet(page, 450);
  await pressTab(page, 'Today');
  await pressTab(page, 'Map');
  await findText(page, 'Import GPX');

  expect(await page.getByRole('button', {name: 'Close planner'}).count()).toBe(
    0,
  );
});
