import {findText, pressButton} from '../previewPage';
import {importGpx, SQUARE_GPX_TEXT} from '../routePage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('a valid GPX file becomes a route on which Navigate starts', async () => {
  const page = await openApp({days: 3});
  await importGpx(page, SQUARE_GPX_TEXT);
  expect(await findText(page, 'Town square')).toBe('Town square');
  await pressButton(page, 'Navigate');
  expect(await findText(page, 'Turn left')).toBe('Turn left');
});

test('a broken GPX file shows the error message', async () => {
  const page = await openApp({days: 3});
  await importGpx(page, SQUARE_GPX_TEXT.slice(0, -60));
  expect(await findText(page, 'no track')).toBe(
    'This file has no track we can read',
  );
});
