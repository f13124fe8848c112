import {findText} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('acceptance 1: three nights show the learning banner and no recovery number', async () => {
  const page = await openApp({scenario: 'threeNights'});

  expect(await findText(page, 'Learning your normal')).toBe(
    'Learning your normal (3/14 nights)',
  );
  expect(
    await page.getByRole('button', {name: 'Recovery has no score'}).innerText(),
  ).toBe('—');
});
